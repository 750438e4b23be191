export * from './countdown';
export * from './ingredients';
export * from './inputSchema';
export * from './purchaseMatches';
export * from './routes';
export * from './schemas';
export * from './selection';
