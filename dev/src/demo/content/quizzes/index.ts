import { cheeseQuiz } from './cheese';
import { countersQuiz } from './counters';
import { pantryQuiz } from './pantry';
import { produceQuiz } from './produce';

/** In the order of their weeks. */
export const demoQuizzes = [cheeseQuiz, produceQuiz, countersQuiz, pantryQuiz];
