export * from './amounts';
export * from './quantityText';
