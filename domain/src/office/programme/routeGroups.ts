import type { Route } from '../../api';
import { officeDrawResultRoutes, officeDrawRoutes } from './draws';
import { officeGameRoutes } from './game';
import { officeGiftRoutes } from './gifts';
import { officeMemberActionRoutes } from './memberActions';
import { officeMemberRoutes } from './members';
import { officeQuizRoutes } from './quizzes';
import { officeRecipeRoutes } from './recipes';

/** The back office's routes for recipes, draws, quizzes, the game, gifts and members. */
export const programmeRouteGroups: Record<string, Route>[] = [
  officeDrawResultRoutes,
  officeDrawRoutes,
  officeGameRoutes,
  officeGiftRoutes,
  officeMemberActionRoutes,
  officeMemberRoutes,
  officeQuizRoutes,
  officeRecipeRoutes,
];
