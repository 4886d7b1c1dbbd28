export type NotebookRoute =
  { name: 'notebook' } | { name: 'newNote' } | { name: 'note'; documentId: string };
