export const pointsRoutes = {};
