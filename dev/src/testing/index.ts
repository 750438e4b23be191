export * from './listHandlers';
export * from './memoryApi';
export * from './memoryStorage';
export * from './renderApp';
