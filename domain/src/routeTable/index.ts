import type { Route } from '../api';
import { authRoutes } from '../auth';
import { cardRoutes } from '../card';
import { chainRoutes } from '../chain';
import { mediaRoutes } from '../media';
import { memberRoutes } from '../members';
import { offerRoutes } from '../offers';
import { productRoutes } from '../products';
import { storeRoutes } from '../stores';
import { tillRoutes } from '../till';

const routeGroups: Record<string, Route>[] = [
  authRoutes,
  cardRoutes,
  chainRoutes,
  mediaRoutes,
  memberRoutes,
  offerRoutes,
  productRoutes,
  storeRoutes,
  tillRoutes,
];

export const routeTable: Route[] = routeGroups.flatMap(group => Object.values(group));
