export * from './crates';
export * from './inputSchemas';
export * from './page';
export * from './routes';
export * from './rules';
export * from './schemas';
