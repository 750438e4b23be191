import { SECOND_MS } from '@punnet/domain/calendar';
import { QUESTION_DURATION_MS } from '@punnet/domain/quiz';
import clamp from 'lodash/clamp';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { Text } from '../../components/Text';
import { useChangeEffect } from '../../libs/useChangeEffect';
import { useServerTime } from '../../services/useServerTime';
import { ProgressRing } from './ProgressRing';

export const TIMER_SIZE = 52;
const TICK_MS = 100;
const WARNING_SECONDS = 5;

interface QuestionTimerProps {
  deadline: string;
  onExpire: () => void;
}

export function QuestionTimer({ deadline, onExpire }: QuestionTimerProps): ReactNode {
  const { t } = useTranslation();
  const now = useServerTime(TICK_MS);
  const remainingMs = clamp(Date.parse(deadline) - now, 0, QUESTION_DURATION_MS);
  const remainingSeconds = Math.ceil(remainingMs / SECOND_MS);
  const label = t('quiz.play.secondsLeft', { count: remainingSeconds });
  const isUrgent = remainingSeconds <= WARNING_SECONDS;
  const isExpired = remainingMs === 0;

  // Announced once, because a live region would talk over the choices each second.
  useChangeEffect(isUrgent, () => AccessibilityInfo.announceForAccessibility(label));

  const notifyExpiry = useEffectEvent(onExpire);
  useEffect(() => {
    if (isExpired) {
      notifyExpiry();
    }
  }, [isExpired]);

  return (
    <ProgressRing
      role="timer"
      aria-label={label}
      size={TIMER_SIZE}
      fraction={remainingMs / QUESTION_DURATION_MS}
      color={isUrgent ? 'bad' : 'brand'}
    >
      <Text variant="toolbar" color={isUrgent ? 'bad' : 'ink'} style={styles.digits}>
        {remainingSeconds}
      </Text>
    </ProgressRing>
  );
}

const styles = StyleSheet.create({
  digits: { fontVariant: ['tabular-nums'] },
});
