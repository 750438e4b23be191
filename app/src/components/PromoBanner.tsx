import { radii, spacing } from '@punnet/brand/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, useTheme } from '../libs/theme';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const PROMO_ART_WIDTH = 136;

interface PromoBannerProps {
  eyebrow: string;
  title: string;
  actionLabel: string;
  /** At most PROMO_ART_WIDTH wide. Left out with large text. */
  art: ReactNode;
  onPress: () => void;
}

/** A peach banner that is one large button. */
export function PromoBanner({
  eyebrow,
  title,
  actionLabel,
  art,
  onPress,
}: PromoBannerProps): ReactNode {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  return (
    <Touchable
      label={`${title}. ${eyebrow}. ${actionLabel}`}
      onPress={onPress}
      style={styles.banner}
    >
      <Column fill gap="xs">
        <Text variant="capitals" color="brandText">
          {eyebrow}
        </Text>
        <Text variant="price">{title}</Text>
        <View style={styles.action}>
          <Text variant="label" color="page" align="center">
            {actionLabel}
          </Text>
        </View>
      </Column>
      {!isLargeText && art}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.gutter,
    paddingRight: spacing.sm,
    borderRadius: radii.banner,
    backgroundColor: colors.peach,
  },
  action: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginTop: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.ink,
  },
}));
