export * from './freshness';
export * from './lines';
export * from './refunds';
export * from './routes';
export * from './schemas';
