import { type ColorName, radii, spacing } from '@punnet/brand/tokens';
import type { ImageSet } from '@punnet/domain/media';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Picture } from './Picture';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const TILE_ASPECT_RATIO = 1.15;

interface PictureTileProps {
  image: ImageSet | null;
  tint: ColorName;
  title: string;
  subtitle: string;
  onPress: () => void;
  /** For screen readers. Defaults to the title and subtitle. */
  label?: string;
  /** Bottom left of the picture. */
  badge?: ReactNode;
  /** A round button, top right of the picture. */
  action?: ReactNode;
  children?: ReactNode;
}

export function PictureTile({
  image,
  tint,
  title,
  subtitle,
  onPress,
  label = `${title}, ${subtitle}`,
  badge,
  action,
  children,
}: PictureTileProps): ReactNode {
  return (
    <View>
      <Touchable label={label} onPress={onPress}>
        <View style={styles.pictureFrame}>
          <Picture image={image} size="medium" tint={tint} style={styles.picture} />
          <View style={styles.badge}>{badge}</View>
        </View>
        <Text variant="label" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="small" color="muted" numberOfLines={2}>
          {subtitle}
        </Text>
        {children}
      </Touchable>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  pictureFrame: { marginBottom: spacing.sm },
  picture: { aspectRatio: TILE_ASPECT_RATIO, borderRadius: radii.tile },
  badge: { position: 'absolute', left: spacing.sm, bottom: spacing.sm },
  action: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
