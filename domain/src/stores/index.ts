export * from './distance';
export * from './inputSchemas';
export * from './openingHours';
export * from './routes';
export * from './schemas';
