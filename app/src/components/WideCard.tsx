import { radii, spacing } from '@punnet/brand/tokens';
import type { ReactNode } from 'react';

import { createStyles } from '../libs/theme';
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
  /** Light on dark in the light theme, for the one card that should stand out. */
  isInverse?: boolean;
  onPress: () => void;
}

export function WideCard({
  art,
  eyebrow,
  title,
  detail,
  isInverse = false,
  onPress,
}: WideCardProps): ReactNode {
  const styles = useStyles();
  const label = [eyebrow, title, detail].filter(Boolean).join(', ');
  return (
    <Touchable label={label} onPress={onPress} style={[styles.card, isInverse && styles.inverse]}>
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

const useStyles = createStyles(({ colors, isLargeText }) => ({
  card: {
    flexDirection: 'row',
    flexWrap: isLargeText ? 'wrap' : 'nowrap',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.banner,
    backgroundColor: colors.panel,
  },
  inverse: { backgroundColor: colors.ink },
  // With large text, the wide basis moves the text under the art.
  text: { flexGrow: 1, flexBasis: isLargeText ? '85%' : 0 },
}));
