import { Alert, Box, Button, CssBaseline } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { isUnauthorized, SessionContext, sessionQuery } from '../api/session';
import type { Section } from './section';
import { Sidebar } from './Sidebar';

interface LayoutProps {
  sections: Section[];
  children: ReactNode;
}

function SessionEndedAlert(): ReactNode {
  return (
    <Alert
      severity="warning"
      action={
        <Button href={import.meta.env.BASE_URL} target="_blank">
          Sign in again
        </Button>
      }
      sx={{ position: 'sticky', top: 8, zIndex: 'appBar', mb: 2 }}
    >
      You have been signed out. Sign in again in a new tab, then come back: what you typed is kept.
    </Alert>
  );
}

export function Layout({ sections, children }: LayoutProps): ReactNode {
  const { data: session, error } = useQuery(sessionQuery);
  if (!session) {
    return null;
  }
  return (
    <SessionContext value={session}>
      <CssBaseline enableColorScheme />
      <Box sx={{ display: { md: 'flex' }, minHeight: '100vh' }}>
        <Sidebar sections={sections} />
        <Box component="main" sx={{ flex: 1, minWidth: 0, maxWidth: 1280, p: { xs: 2, md: 4 } }}>
          {isUnauthorized(error) && <SessionEndedAlert />}
          {children}
        </Box>
      </Box>
    </SessionContext>
  );
}
