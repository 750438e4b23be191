import type { Route } from '../../api';

/** The back office's routes for recipes, draws, quizzes, the game, gifts and members. */
export const programmeRouteGroups: Record<string, Route>[] = [];
