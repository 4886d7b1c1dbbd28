export type LockRoute = { name: 'lockSettings' };
