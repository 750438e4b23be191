export const rewardRoutes = {};
