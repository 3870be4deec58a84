export const customsRoutes = [];
