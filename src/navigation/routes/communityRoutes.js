export const communityRoutes = [];
