import type { Route } from '../api';
import { officeMediaRoutes } from './media';
import { programmeRouteGroups } from './programme';
import { officeSessionRoutes } from './session';
import { officeStaffRoutes } from './staff';
import { officeStoreRoutes } from './stores';

export const officeRouteGroups: Record<string, Route>[] = [
  officeMediaRoutes,
  officeSessionRoutes,
  officeStaffRoutes,
  officeStoreRoutes,
  ...programmeRouteGroups,
];
