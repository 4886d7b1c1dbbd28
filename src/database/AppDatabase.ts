import { type Database, type Model, Q } from '@nozbe/watermelondb';
import { sanitizedRaw } from '@nozbe/watermelondb/RawRecord';
import type { DatabaseDriver } from '../ports/DatabaseDriver';
import type { Change } from './changes';
import { decodeRow, encodeFields, type Identified, type RawRow, type Table } from './defineTable';

/** The final state of each row that a transaction touches, by id; null deletes the row. */
type PendingRows = Map<string, RawRow | null>;

/**
 * Typed access to WatermelonDB that returns plain objects. Reads fetch raw rows, because cached
 * Model instances are never evicted and keep the values of a batch that failed.
 */
export class AppDatabase {
  constructor(
    private readonly database: Database,
    private readonly driver: DatabaseDriver,
  ) {}

  async findRows<Row extends Identified>(
    table: Table<Row>,
    ...clauses: Q.Clause[]
  ): Promise<Row[]> {
    const rawRows = await this.findRawRows(table, clauses);
    return rawRows.flatMap(rawRow => decodeRow(table, rawRow) ?? []);
  }

  async findRow<Row extends Identified>(table: Table<Row>, id: string): Promise<Row | null> {
    const [row] = await this.findRows(table, Q.where('id', id));
    return row ?? null;
  }

  findIds(table: Table, ...clauses: Q.Clause[]): Promise<string[]> {
    return this.database.get(table.name).query(clauses).fetchIds();
  }

  countRows(table: Table, ...clauses: Q.Clause[]): Promise<number> {
    return this.database.get(table.name).query(clauses).fetchCount();
  }

  /** Calls listener at once and after each change to tables. Returns the unsubscribe function. */
  observeTables(tables: readonly Table[], listener: () => void): () => void {
    const tableNames = tables.map(table => table.name);
    const subscription = this.database.withChangesForTables(tableNames).subscribe(() => listener());
    return () => subscription.unsubscribe();
  }

  /** Applies changes in order, in one transaction. */
  applyChanges(...changes: Change[]): Promise<void> {
    return this.database.write(async () => {
      const preparers: (() => Model[])[] = [];
      for (const table of new Set(changes.map(change => change.table))) {
        const tableChanges = changes.filter(change => change.table === table);
        preparers.push(await this.createPreparer(table, await this.resolveChanges(tableChanges)));
      }
      await this.database.batch(preparers.flatMap(prepareModels => prepareModels()));
    });
  }

  /** Call after the user deletes something: SQLite otherwise keeps the text in its files. */
  purgeDeletedRows(): Promise<void> {
    return this.database.write(() => this.driver.purgeDeletedRows(this.database));
  }

  private findRawRows(table: Table, clauses: Q.Clause[]): Promise<RawRow[]> {
    return this.database.get(table.name).query(clauses).unsafeFetchRaw() as Promise<RawRow[]>;
  }

  private async resolveChanges(changes: Change[]): Promise<PendingRows> {
    const pendingRows: PendingRows = new Map();
    for (const change of changes) {
      const { table } = change;
      if (change.type === 'save') {
        for (const row of change.rows) pendingRows.set(row.id, encodeFields(table, row));
      } else if (change.type === 'delete') {
        for (const id of await this.findIds(table, ...change.clauses)) pendingRows.set(id, null);
      } else {
        const rawRow = pendingRows.has(change.id)
          ? pendingRows.get(change.id)
          : (await this.findRawRows(table, [Q.where('id', change.id)]))[0];
        if (rawRow)
          pendingRows.set(change.id, { ...rawRow, ...encodeFields(table, change.fields) });
      }
    }
    return pendingRows;
  }

  /** WatermelonDB requires that nothing is awaited between preparing models and batching them. */
  private async createPreparer(table: Table, pendingRows: PendingRows): Promise<() => Model[]> {
    const collection = this.database.get(table.name);
    const models = await collection.query(Q.where('id', Q.oneOf([...pendingRows.keys()]))).fetch();
    const modelById = new Map(models.map(model => [model.id, model]));
    return () =>
      [...pendingRows].flatMap(([id, rawRow]) => {
        const model = modelById.get(id);
        if (rawRow === null) return model?.prepareDestroyPermanently() ?? [];
        if (!model) return collection.prepareCreateFromDirtyRaw({ ...rawRow, id });
        return model.prepareUpdate(() => {
          model._raw = sanitizedRaw({ ...rawRow, id }, collection.schema);
        });
      });
  }
}
