export * from './inputSchemas';
export * from './routes';
export * from './schedule';
export * from './schemas';
