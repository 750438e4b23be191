import type { ColorName } from '@punnet/brand/tokens';
import type { Verdict } from '@punnet/domain/quiz';

import type { IconName } from '../../components/Icon';

export const verdictStyles: Record<Verdict, { icon: IconName; color: ColorName }> = {
  correct: { icon: 'checkmark-circle', color: 'good' },
  wrong: { icon: 'close-circle', color: 'bad' },
  unanswered: { icon: 'time', color: 'bad' },
};
