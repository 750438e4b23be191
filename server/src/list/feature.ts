import type { Feature } from '../platform/feature';

export const listFeature: Feature = {};
