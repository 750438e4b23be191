import { Box, Stack, Typography } from '@mui/material';
import type { ReactNode } from 'react';

interface FormSectionProps {
  title: string;
  hint?: string;
  children: ReactNode;
}

export function FormSection({ title, hint, children }: FormSectionProps): ReactNode {
  return (
    <Box component="section" aria-label={title} sx={styles.section}>
      <Box sx={{ py: 1 }}>
        <Typography variant="h2">{title}</Typography>
        <Typography variant="body2" color="textSecondary" sx={{ mt: 0.5 }}>
          {hint}
        </Typography>
      </Box>
      <Box sx={{ minWidth: 0 }}>{children}</Box>
    </Box>
  );
}

/** Puts inputs side by side, in equal widths. */
export function FormRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Stack direction={{ sm: 'row' }} sx={styles.row}>
      {children}
    </Stack>
  );
}

const styles = {
  section: {
    display: 'grid',
    gridTemplateColumns: { lg: '220px 1fr' },
    columnGap: 4,
    py: 2,
    borderTop: 1,
    borderColor: 'divider',
  },
  row: { columnGap: 2, '& > *': { flex: 1, minWidth: 0 } },
} as const;
