export * from './media';
export * from './products';
export * from './programme';
export * from './resource';
export * from './routeGroups';
export * from './session';
export * from './staff';
export * from './stores';
