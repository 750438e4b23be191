import { Box, CssBaseline } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { useLogoutIfAccessDenied } from 'react-admin';

import { SessionContext, sessionQuery } from '../api/session';
import type { Section } from './section';
import { Sidebar } from './Sidebar';

interface LayoutProps {
  sections: Section[];
  children: ReactNode;
}

export function Layout({ sections, children }: LayoutProps): ReactNode {
  const { data: session, error } = useQuery(sessionQuery);
  const logoutIfAccessDenied = useLogoutIfAccessDenied();

  useEffect(() => {
    if (error) {
      void logoutIfAccessDenied(error);
    }
  }, [error, logoutIfAccessDenied]);

  if (!session) {
    return null;
  }
  return (
    <SessionContext value={session}>
      <CssBaseline enableColorScheme />
      <Box sx={{ display: { md: 'flex' }, minHeight: '100vh' }}>
        <Sidebar sections={sections} />
        <Box component="main" sx={{ flex: 1, minWidth: 0, maxWidth: 1280, p: { xs: 2, md: 4 } }}>
          {children}
        </Box>
      </Box>
    </SessionContext>
  );
}
