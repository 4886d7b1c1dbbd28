export type TranslatorRoute = { name: 'translator'; documentId?: string };
