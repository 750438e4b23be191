export * from './progress';
export * from './questions';
export * from './quizInput';
export * from './routes';
export * from './schemas';
