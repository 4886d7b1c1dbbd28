export type TemplatesRoute =
  /** Starts a new document. initialValues holds field values as a user would type them, by key. */
  | { name: 'templateForm'; templateId: string; initialValues?: Record<string, unknown> }
  | { name: 'templateDocument'; documentId: string };
