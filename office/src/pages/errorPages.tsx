import magnifierUrl from '@punnet/brand/drawings/magnifier.svg';
import padlockUrl from '@punnet/brand/drawings/padlock.svg';
import type { ReactNode } from 'react';

import { EmptyState } from '../components/EmptyState';

export function NotFoundPage(): ReactNode {
  return (
    <EmptyState
      drawingUrl={magnifierUrl}
      title="We couldn’t find that page"
      message="Choose another from the menu."
    />
  );
}

export function AccessDeniedPage(): ReactNode {
  return (
    <EmptyState
      drawingUrl={padlockUrl}
      title="This page is for admins"
      message="Ask an admin to do this, or to change your role."
    />
  );
}
