import type { OfficeRouter } from './officeRouter';

/** Each registers the staff routes of recipes, draws, quizzes, the game, gifts or members. */
export const programmeRegistrations: ((office: OfficeRouter) => void)[] = [];
