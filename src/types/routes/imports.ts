export type ImportRoutes = {
  Import: { kind: 'stockItems' | 'accounts' };
};
