import { Chip } from '@mui/material';
import type { ColorName } from '@punnet/brand/tokens';
import type { ReactNode } from 'react';

export function Tag({ label, tint = 'panel' }: { label: string; tint?: ColorName }): ReactNode {
  return <Chip label={label} size="small" sx={{ bgcolor: `tokens.${tint}` }} />;
}

export function VisibilityTag({ isArchived }: { isArchived: boolean }): ReactNode {
  return isArchived ? <Tag label="Archived" /> : <Tag label="In the app" tint="produce" />;
}
