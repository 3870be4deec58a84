export const sharedRoutes = [];
