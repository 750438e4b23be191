import type { Feature } from '../platform/feature';

export const quizFeature: Feature = {};
