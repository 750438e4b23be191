export const giftRoutes = {};
