import { Box } from '@mui/material';
import placeholderUrl from '@punnet/brand/drawings/placeholder.svg';
import { type ColorName, radii } from '@punnet/brand/tokens';
import { getImageSet, IMAGE_SIZES } from '@punnet/domain/media';
import type { ReactNode } from 'react';

interface PictureProps {
  imageKey: string | null;
  /** The colour behind a cut-out, usually a department. */
  tint?: ColorName;
  size?: number;
  /** The drawing shown when `imageKey` is null. */
  fallbackUrl?: string;
}

export function Picture({
  imageKey,
  tint = 'peach',
  size = 44,
  fallbackUrl = placeholderUrl,
}: PictureProps): ReactNode {
  const image = getImageSet(imageKey);
  const isPhotograph = image?.isCutout === false;
  const rendition = size * 2 <= IMAGE_SIZES.small ? 'small' : 'medium';
  return (
    <Box
      component="img"
      src={image?.[rendition] ?? fallbackUrl}
      alt=""
      sx={{
        display: 'block',
        flexShrink: 0,
        width: size,
        height: size,
        padding: isPhotograph ? 0 : `${size / 10}px`,
        objectFit: isPhotograph ? 'cover' : 'contain',
        borderRadius: radii.input,
        bgcolor: `tokens.${tint}`,
      }}
    />
  );
}
