import StopwatchDrawing from '@punnet/brand/drawings/stopwatch.svg';
import { radii, spacing } from '@punnet/brand/tokens';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Vibration } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { Drawing } from '../../components/Drawing';
import { Panel } from '../../components/Panel';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { createStyles } from '../../libs/theme';
import { useAnnouncement } from '../../libs/useAnnouncement';
import type { RecipeTimer } from './timerStore';

const VIBRATION_PATTERN_MS = [0, 600, 1400];

interface TimerAlertProps {
  timer: RecipeTimer;
  onExtend: () => void;
  onDismiss: () => void;
}

/** Vibrates until it is answered. It is not a modal, which iOS cannot present over an open sheet. */
export function TimerAlert({ timer, onExtend, onDismiss }: TimerAlertProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const title = t('recipes.timer.finished');
  const timerName = t('recipes.timer.name', { order: timer.stepOrder, label: timer.label });

  useAnnouncement(`${title}. ${timerName}`);
  useEffect(() => {
    Vibration.vibrate(VIBRATION_PATTERN_MS, true);
    return () => Vibration.cancel();
  }, []);

  return (
    <Panel role="alert" tint="peach" style={[styles.alert, { top: insets.top + spacing.sm }]}>
      <Row gap="md">
        <Drawing source={StopwatchDrawing} width={56} />
        <Column fill>
          <Text variant="title">{title}</Text>
          <Text variant="label">{timerName}</Text>
          <Text variant="small" color="muted" numberOfLines={1}>
            {timer.recipeTitle}
          </Text>
        </Column>
      </Row>
      <Row wrap gap="sm">
        <Button
          isCompact
          variant="outline"
          label={t('recipes.timer.extend')}
          onPress={onExtend}
          style={styles.button}
        />
        <Button
          isCompact
          label={t('recipes.timer.dismiss')}
          onPress={onDismiss}
          style={styles.button}
        />
      </Row>
    </Panel>
  );
}

const useStyles = createStyles(({ colors }) => ({
  alert: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    gap: spacing.md,
    borderWidth: 2,
    borderColor: colors.brand,
    borderRadius: radii.banner,
  },
  button: { flexGrow: 1 },
}));
