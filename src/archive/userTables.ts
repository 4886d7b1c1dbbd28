import { TABLES } from '../database/schema';

/** The tables that export-all, import and delete-all cover. */
export const USER_TABLES = TABLES.filter(table => table.scope === 'user');
