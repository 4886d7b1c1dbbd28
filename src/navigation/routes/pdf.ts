export type PdfRoute = { name: 'pdfTools' } | { name: 'pdfEditor'; documentId: string };
