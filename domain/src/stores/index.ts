export * from './distance';
export * from './inputSchemas';
export * from './openingHours';
export * from './places';
export * from './routes';
export * from './schemas';
export * from './storeSearch';
