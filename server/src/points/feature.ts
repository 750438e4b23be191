import type { Feature } from '../platform/feature';

export const pointsFeature: Feature = {};
