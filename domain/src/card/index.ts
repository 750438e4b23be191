export * from './cardNumber';
export * from './routes';
export * from './schemas';
export * from './tokenRefresher';
