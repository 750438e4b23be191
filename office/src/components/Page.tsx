import ArrowBack from '@mui/icons-material/ArrowBack';
import { Box, Button, Stack, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { Link } from 'react-router-dom';

export interface PageProps {
  title: string;
  description?: string;
  /** The page that the link above the title returns to. */
  parent?: { label: string; path: string };
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ title, description, parent, actions, children }: PageProps): ReactNode {
  return (
    <>
      <title>{`${title} · Punnet back office`}</title>
      {parent && (
        <Button
          component={Link}
          to={parent.path}
          size="small"
          startIcon={<ArrowBack />}
          sx={styles.parentLink}
        >
          {parent.label}
        </Button>
      )}
      <Stack direction="row" sx={styles.header}>
        <Box sx={{ flex: '1 1 280px', overflowWrap: 'anywhere' }}>
          <Typography variant="h1">{title}</Typography>
          {description && (
            <Typography color="textSecondary" sx={{ mt: 0.5, maxWidth: 680 }}>
              {description}
            </Typography>
          )}
        </Box>
        <Stack direction="row" sx={styles.actions}>
          {actions}
        </Stack>
      </Stack>
      {children}
    </>
  );
}

const styles = {
  parentLink: { ml: -1.5, mb: 0.5, displayPrint: 'none' },
  header: { flexWrap: 'wrap', alignItems: 'flex-start', gap: 2, mb: 3 },
  actions: { flexWrap: 'wrap', gap: 1, displayPrint: 'none' },
} as const;
