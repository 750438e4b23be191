import type { Feature } from '../platform/feature';

export const drawsFeature: Feature = {};
