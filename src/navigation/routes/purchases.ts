export type PurchasesRoute = { name: 'paywall' } | { name: 'subscription' };
