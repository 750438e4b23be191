export * from './additions';
export * from './lines';
export * from './merge';
export * from './productMatching';
export * from './replica';
export * from './routes';
export * from './schemas';
export * from './serverMerge';
