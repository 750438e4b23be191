import { Stack, Typography } from '@mui/material';
import type { ReactNode } from 'react';

export interface EmptyStateProps {
  /** An import from `@punnet/brand/drawings`. */
  drawingUrl: string;
  title: string;
  /** Says what to do next. */
  message: string;
}

export function EmptyState({ drawingUrl, title, message }: EmptyStateProps): ReactNode {
  return (
    <Stack sx={{ alignItems: 'center', textAlign: 'center', gap: 1, py: 8 }}>
      <img src={drawingUrl} alt="" width={128} height={128} />
      <Typography variant="h2">{title}</Typography>
      <Typography color="textSecondary" sx={{ maxWidth: 440 }}>
        {message}
      </Typography>
    </Stack>
  );
}
