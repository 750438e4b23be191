import type { Quiz } from '@punnet/domain/quiz';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Thumbnail } from '../../components/Picture';
import { WideCard } from '../../components/WideCard';
import { useChain } from '../../services/useChain';

interface QuizDrawCardProps {
  draw: Quiz['draw'];
  ticketCode?: string;
}

export function QuizDrawCard({ draw, ticketCode }: QuizDrawCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useChain();
  const navigation = useNavigation();
  const detail = ticketCode
    ? t('quiz.result.ticket', { ticketCode })
    : t('quiz.result.closes', { date: formatInstant(draw.closesAt, 'weekdayDayMonth') });

  return (
    <WideCard
      art={<Thumbnail image={draw.image} tint="peach" />}
      eyebrow={t('draws.kinds.weekly')}
      title={draw.prize}
      detail={detail}
      isHighlighted={ticketCode !== undefined}
      onPress={() => navigation.navigate('Draw', { drawId: draw.id })}
    />
  );
}
