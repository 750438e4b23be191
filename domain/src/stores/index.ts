export * from './distance';
export * from './openingHours';
export * from './routes';
export * from './schemas';
