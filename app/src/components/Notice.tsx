import { type ColorName, radii, spacing } from '@punnet/brand/tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../libs/theme';
import { Icon, type IconName } from './Icon';
import { Panel } from './Panel';
import { Text } from './Text';

interface NoticeProps {
  icon: IconName;
  message: string;
  tint?: ColorName;
}

export function Notice({ icon, message, tint = 'peach' }: NoticeProps): ReactNode {
  const { isLargeText } = useTheme();
  return (
    <Panel tint={tint} style={styles.notice}>
      {!isLargeText && <Icon name={icon} />}
      <Text variant="label" style={styles.message}>
        {message}
      </Text>
    </Panel>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.input,
  },
  message: { flex: 1 },
});
