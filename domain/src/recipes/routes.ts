export const recipeRoutes = {};
