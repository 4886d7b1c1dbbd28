export type TemplatesRoute =
  /**
   * Starts a new document. initialValues holds field values as a user would type them, by key, and
   * optionally a documentLanguage.
   */
  | { name: 'templateForm'; templateId: string; initialValues?: Record<string, unknown> }
  /** Opens a stored document: its preview, or its form if it has no generated text yet. */
  | { name: 'templateDocument'; documentId: string; showsForm?: boolean }
  /** The preview that a form opens over itself. */
  | { name: 'templatePreview'; documentId: string }
  | { name: 'templateText'; documentId: string }
  | { name: 'templateNextSteps'; documentId: string };
