import type { Feature } from '../platform/feature';

export const gameFeature: Feature = {};
