import PlaceholderDrawing from '@punnet/brand/drawings/placeholder.svg';
import { type ColorName, radii } from '@punnet/brand/tokens';
import type { ImageSet, ImageSize } from '@punnet/domain/media';
import { type ReactNode, useState } from 'react';
import { Image, type StyleProp, View, type ViewStyle } from 'react-native';

import { useApiUrl, useIsOnline } from '../libs/network';
import { createStyles, useTheme } from '../libs/theme';
import { useChangeEffect } from '../libs/useChangeEffect';
import { Drawing } from './Drawing';

interface PictureProps {
  image: ImageSet | null;
  /** `small` for a thumbnail, `medium` for a tile, `large` for a hero. */
  size: ImageSize;
  tint?: ColorName;
  /** Gives the slot its dimensions and corners. */
  style: StyleProp<ViewStyle>;
}

/** A photograph fills the slot, and a cut-out sits on the tint. */
export function Picture({ image, size, tint, style }: PictureProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const apiUrl = useApiUrl();
  const isOnline = useIsOnline();
  const [retryCount, setRetryCount] = useState(0);
  const [failedUri, setFailedUri] = useState<string>();
  const uri = image && apiUrl + image[size];
  const isMissing = uri === null || uri === failedUri;
  const hasHalo = tint !== undefined && size !== 'small';

  useChangeEffect(isOnline, () => {
    if (isOnline && uri === failedUri) {
      setRetryCount(retryCount + 1);
    }
  });

  return (
    <View aria-hidden style={[styles.slot, tint && { backgroundColor: colors[tint] }, style]}>
      {hasHalo && <View style={styles.halo} />}
      {isMissing && <Drawing source={PlaceholderDrawing} width="40%" />}
      {uri !== null && (
        <Image
          // A new Image repeats a failed request, and never shows a recycled row's previous picture.
          key={`${uri}#${retryCount}`}
          source={{ uri }}
          resizeMode={image?.isCutout ? 'contain' : 'cover'}
          onError={() => setFailedUri(uri)}
          onLoad={() => setFailedUri(undefined)}
          style={image?.isCutout ? styles.cutout : styles.photograph}
        />
      )}
    </View>
  );
}

interface ThumbnailProps extends Pick<PictureProps, 'image' | 'tint'> {
  width?: number;
}

export function Thumbnail({ image, tint, width = 48 }: ThumbnailProps): ReactNode {
  return (
    <Picture
      image={image}
      size="small"
      tint={tint}
      style={{ width, height: width, borderRadius: radii.input }}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  slot: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  halo: {
    position: 'absolute',
    height: '82%',
    aspectRatio: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.halo,
  },
  cutout: { position: 'absolute', width: '72%', height: '72%' },
  photograph: { position: 'absolute', width: '100%', height: '100%' },
}));
