export type QrRoute = { name: 'qrScanner' } | { name: 'qrResult'; text: string };
