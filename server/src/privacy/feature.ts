import type { Feature } from '../platform/feature';

export const privacyFeature: Feature = {};
