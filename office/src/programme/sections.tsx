import type { Section } from '../layout/section';

/** Recipes, draws, quizzes, the game, gifts and members. */
export const programmeSections: Section[] = [];
