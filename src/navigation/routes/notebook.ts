export type NotebookRoute = { name: 'notebook' } | { name: 'note'; documentId: string };
