export const warehouseRoutes = [];
