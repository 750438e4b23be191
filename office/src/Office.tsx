import type { ReactNode } from 'react';
import { Admin, type LayoutProps, Resource } from 'react-admin';

import { createAuthProvider } from './api/authProvider';
import { queryClient } from './api/client';
import { dataProvider } from './api/dataProvider';
import { i18nProvider } from './i18nProvider';
import { Layout } from './layout/Layout';
import { AccessDeniedPage, NotFoundPage } from './pages/errorPages';
import { OverviewPage } from './pages/overview/OverviewPage';
import { SignInPage } from './pages/signIn/SignInPage';
import { sections } from './sections';
import { createOfficeTheme } from './theme/theme';

const resources = sections.flatMap(section => section.resources);
const authProvider = createAuthProvider(resources);
const lightTheme = createOfficeTheme('light');
const darkTheme = createOfficeTheme('dark');

function OfficeLayout({ children }: LayoutProps): ReactNode {
  return <Layout sections={sections}>{children}</Layout>;
}

export function Office(): ReactNode {
  return (
    <Admin
      authProvider={authProvider}
      dataProvider={dataProvider}
      i18nProvider={i18nProvider}
      queryClient={queryClient}
      dashboard={OverviewPage}
      layout={OfficeLayout}
      loginPage={SignInPage}
      catchAll={NotFoundPage}
      accessDenied={AccessDeniedPage}
      lightTheme={lightTheme}
      darkTheme={darkTheme}
      requireAuth
      disableTelemetry
    >
      {resources.map(resource => (
        <Resource key={resource.name} {...resource} options={{ label: resource.label }} />
      ))}
    </Admin>
  );
}
