export type QrRoute = { name: 'qrScanner' };
