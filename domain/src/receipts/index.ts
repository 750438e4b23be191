export * from './freshness';
export * from './lines';
export * from './routes';
export * from './schemas';
