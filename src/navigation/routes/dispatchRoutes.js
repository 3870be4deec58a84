export const dispatchRoutes = [];
