export type DeadlinesRoute = { name: 'deadlines' };
