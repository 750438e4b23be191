import { Stack, Typography } from '@mui/material';
import markUrl from '@punnet/brand/drawings/mark.svg';
import type { ReactNode } from 'react';

export function Logo(): ReactNode {
  return (
    <Stack direction="row" sx={{ alignItems: 'center', gap: 1 }}>
      <img src={markUrl} alt="" width={42} height={42} />
      <Stack>
        <Typography sx={{ fontSize: '1.4rem', fontWeight: 700, lineHeight: 1 }}>Punnet</Typography>
        <Typography variant="caption" color="textSecondary">
          Back office
        </Typography>
      </Stack>
    </Stack>
  );
}
