export type ArchiveRoutes = {
  /** `source` starts adding a document at once. */
  Archive: { source?: 'scan' } | undefined;
  Document: { documentId: string };
};
