export * from './basket';
export * from './drawInput';
export * from './prizes';
export * from './ranking';
export * from './routes';
export * from './schemas';
export * from './status';
export * from './suggestions';
