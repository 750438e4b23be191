export const listRoutes = {};
