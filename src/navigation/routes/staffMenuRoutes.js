export const staffMenuRoutes = [];
