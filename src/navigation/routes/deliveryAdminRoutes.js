export const deliveryAdminRoutes = [];
