import { type ColorName, radii, spacing } from '@punnet/brand/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../libs/theme';
import { Text } from './Text';

const tones = {
  peach: { fill: 'peach', text: 'brandText' },
  brand: { fill: 'brand', text: 'onBrand' },
  good: { fill: 'produce', text: 'good' },
  bad: { fill: 'butcher', text: 'bad' },
  page: { fill: 'page', text: 'brandText' },
  neutral: { fill: 'panel', text: 'muted' },
} satisfies Record<string, { fill: ColorName; text: ColorName }>;

interface ChipProps {
  label: string;
  tone?: keyof typeof tones;
}

export function Chip({ label, tone = 'peach' }: ChipProps): ReactNode {
  const { colors } = useTheme();
  const { fill, text } = tones[tone];
  return (
    <View style={[styles.chip, { backgroundColor: colors[fill] }]}>
      <Text variant="smallStrong" color={text}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});
