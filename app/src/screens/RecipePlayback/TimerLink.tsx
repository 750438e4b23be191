import { radii, spacing } from '@punnet/brand/tokens';
import { SECOND_MS } from '@punnet/domain/calendar';
import { formatCountdown, getRemainingSeconds } from '@punnet/domain/recipes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { RecipeTimer } from '../../features/recipes/timerStore';
import { createStyles } from '../../libs/theme';
import { useServerTime } from '../../services/useServerTime';

interface TimerLinkProps {
  timer: RecipeTimer;
  onPress: () => void;
}

/** Keeps the timer of another step in view. */
export function TimerLink({ timer, onPress }: TimerLinkProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const now = useServerTime(SECOND_MS);
  const name = t('recipes.timer.name', { order: timer.stepOrder, label: timer.label });
  const remainingTime = formatCountdown(getRemainingSeconds(timer.countdown, now));

  return (
    <Touchable label={`${name}, ${remainingTime}`} onPress={onPress} style={styles.link}>
      <Icon
        name={timer.countdown.status === 'running' ? 'timer-outline' : 'pause'}
        color="brandText"
      />
      <Text variant="label" numberOfLines={2} style={styles.name}>
        {name}
      </Text>
      <Text variant="price" color="brandText" style={styles.digits}>
        {remainingTime}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: colors.peach,
  },
  name: { flex: 1 },
  digits: { fontVariant: ['tabular-nums'] },
}));
