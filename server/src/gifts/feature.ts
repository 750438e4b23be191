import type { Feature } from '../platform/feature';

export const giftsFeature: Feature = {};
