import { Stack, Typography } from '@mui/material';
import type { ReactNode } from 'react';

/** `facts` maps each label to its value. An empty value is left out. */
export function Facts({ facts }: { facts: Record<string, ReactNode> }): ReactNode {
  const entries = Object.entries(facts).filter(([, value]) => value !== null && value !== '');
  return (
    <Stack component="dl" direction="row" sx={styles.list}>
      {entries.map(([label, value]) => (
        <div key={label}>
          <Typography component="dt" variant="caption" color="textSecondary">
            {label}
          </Typography>
          <Typography component="dd" sx={styles.value}>
            {value}
          </Typography>
        </div>
      ))}
    </Stack>
  );
}

const styles = {
  list: { flexWrap: 'wrap', columnGap: 5, rowGap: 1.5, m: 0 },
  value: { fontWeight: 600, overflowWrap: 'anywhere' },
} as const;
