import { radii, spacing } from '@punnet/brand/tokens';
import type { ReactNode } from 'react';

import { createStyles, useTheme } from '../libs/theme';
import { Icon } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface WideCardProps {
  /** A Thumbnail or a Drawing. */
  art: ReactNode;
  eyebrow: string;
  title: string;
  detail?: string;
  /** For the one card that should stand out. */
  isHighlighted?: boolean;
  onPress: () => void;
}

export function WideCard({
  art,
  eyebrow,
  title,
  detail,
  isHighlighted = false,
  onPress,
}: WideCardProps): ReactNode {
  const styles = useStyles();
  // An inverse card would glare in the dark theme, where it has an outline instead.
  const isInverse = useTheme().colorScheme === 'light' && isHighlighted;
  const label = [eyebrow, title, detail].filter(Boolean).join(', ');
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[styles.card, isHighlighted && styles.highlighted]}
    >
      {art}
      <Column style={styles.text}>
        <Text variant="capitals" color={isInverse ? 'brandTextInverse' : 'brandText'}>
          {eyebrow}
        </Text>
        <Text variant="bodyStrong" color={isInverse ? 'page' : 'ink'}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="small" color={isInverse ? 'page' : 'muted'}>
            {detail}
          </Text>
        )}
      </Column>
      <Icon name="chevron-forward" color={isInverse ? 'page' : 'ink'} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, colorScheme, isLargeText }) => ({
  card: {
    flexDirection: 'row',
    flexWrap: isLargeText ? 'wrap' : 'nowrap',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.banner,
    backgroundColor: colors.panel,
  },
  highlighted:
    colorScheme === 'light'
      ? { backgroundColor: colors.ink }
      : { borderWidth: 1, borderColor: colors.brand },
  // With large text, the wide basis moves the text under the art.
  text: { flexGrow: 1, flexBasis: isLargeText ? '85%' : 0 },
}));
