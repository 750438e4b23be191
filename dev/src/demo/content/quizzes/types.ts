import type { QuestionInput } from '@punnet/domain/quiz';

export interface DemoQuiz {
  title: string;
  questions: (Omit<QuestionInput, 'productId'> & { productCode: string })[];
}
