import type { Route } from '../api';
import { officeChangeRoutes } from './changes';
import { officeImportRoutes } from './imports';
import { officeMediaRoutes } from './media';
import { officeOfferRoutes } from './offers';
import { officeOverviewRoutes } from './overview';
import { officeProductRoutes } from './products';
import { programmeRouteGroups } from './programme';
import { officeSessionRoutes } from './session';
import { officeStaffRoutes } from './staff';
import { officeStoreRoutes } from './stores';
import { officeTillKeyRoutes } from './tillKeys';
import { officeUnmatchedLineRoutes } from './unmatchedLines';

export const officeRouteGroups: Record<string, Route>[] = [
  officeChangeRoutes,
  officeImportRoutes,
  officeMediaRoutes,
  officeOfferRoutes,
  officeOverviewRoutes,
  officeProductRoutes,
  officeSessionRoutes,
  officeStaffRoutes,
  officeStoreRoutes,
  officeTillKeyRoutes,
  officeUnmatchedLineRoutes,
  ...programmeRouteGroups,
];
