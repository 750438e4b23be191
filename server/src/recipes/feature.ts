import type { Feature } from '../platform/feature';

export const recipesFeature: Feature = {};
