export const drawRoutes = {};
