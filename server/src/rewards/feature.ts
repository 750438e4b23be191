import type { Feature } from '../platform/feature';

export const rewardsFeature: Feature = {};
