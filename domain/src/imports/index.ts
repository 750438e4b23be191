export * from './cellError';
export * from './cells';
export * from './codes';
export * from './hours';
export * from './numbers';
export * from './schemas';
