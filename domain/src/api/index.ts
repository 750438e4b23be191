export * from './route';
export * from './schemas';
