export * from './calendar';
export * from './moment';
