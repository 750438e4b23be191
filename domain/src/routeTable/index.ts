import type { Route } from '../api';
import { authRoutes } from '../auth';
import { cardRoutes } from '../card';
import { chainRoutes } from '../chain';
import { drawRoutes } from '../draws';
import { gameRoutes } from '../game';
import { giftRoutes } from '../gifts';
import { listRoutes } from '../list';
import { mediaRoutes } from '../media';
import { memberRoutes } from '../members';
import { offerRoutes } from '../offers';
import { officeRouteGroups } from '../office';
import { pointsRoutes } from '../points';
import { privacyRoutes } from '../privacy';
import { productRoutes } from '../products';
import { quizRoutes } from '../quiz';
import { receiptRoutes } from '../receipts';
import { recipeRoutes } from '../recipes';
import { rewardRoutes } from '../rewards';
import { storeRoutes } from '../stores';
import { tillRoutes } from '../till';

const routeGroups: Record<string, Route>[] = [
  authRoutes,
  cardRoutes,
  chainRoutes,
  drawRoutes,
  gameRoutes,
  giftRoutes,
  listRoutes,
  mediaRoutes,
  memberRoutes,
  offerRoutes,
  pointsRoutes,
  privacyRoutes,
  productRoutes,
  quizRoutes,
  receiptRoutes,
  recipeRoutes,
  rewardRoutes,
  storeRoutes,
  tillRoutes,
  ...officeRouteGroups,
];

export const routeTable: Route[] = routeGroups.flatMap(group => Object.values(group));
