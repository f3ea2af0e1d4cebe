export type HomeRoutes = {
  Notifications: undefined;
  Search: undefined;
};
