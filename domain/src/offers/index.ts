export * from './inputSchemas';
export * from './overlap';
export * from './routes';
export * from './rules';
export * from './schemas';
