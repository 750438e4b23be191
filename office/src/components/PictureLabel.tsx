import { Stack, Typography } from '@mui/material';
import type { ComponentProps, ReactNode } from 'react';

import { Picture } from './Picture';

interface PictureLabelProps extends ComponentProps<typeof Picture> {
  title: ReactNode;
  caption?: string;
}

/** A record in a table or a picker: its picture, its name and a line below. */
export function PictureLabel({ title, caption, ...picture }: PictureLabelProps): ReactNode {
  return (
    <Stack direction="row" sx={{ alignItems: 'center', gap: 1.5 }}>
      <Picture {...picture} />
      <Stack>
        <Typography variant="body2" sx={{ fontWeight: 600 }}>
          {title}
        </Typography>
        <Typography variant="caption" color="textSecondary">
          {caption}
        </Typography>
      </Stack>
    </Stack>
  );
}
