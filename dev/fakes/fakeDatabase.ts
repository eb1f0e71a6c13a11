import pLimit from 'p-limit';
import initSqlJs from 'sql.js';
import type {Database, SqlValue} from '@/shared/platform';

export interface FakeDatabase extends Database {
  /** While full, every transaction rolls back with SQLite's SQLITE_FULL message. */
  setDiskFull(isFull: boolean): void;
  exportBytes(): Promise<Uint8Array>;
}

interface FakeDatabaseOptions {
  initialBytes?: Uint8Array;
  /** Receives the database file after each COMMIT, before the transaction resolves. */
  onCommit?(bytes: Uint8Array): Promise<void>;
  /** Required in a browser. Node finds the WebAssembly file itself. */
  wasmUrl?: string;
}

export async function createFakeDatabase({
  initialBytes,
  onCommit,
  wasmUrl,
}: FakeDatabaseOptions = {}): Promise<FakeDatabase> {
  const sqlJs = await initSqlJs(wasmUrl ? {locateFile: () => wasmUrl} : {});
  const connection = new sqlJs.Database(initialBytes);
  const enqueueCall = pLimit(1);
  let isDiskFull = false;

  return {
    queryRows: <Row>(sql: string, parameters?: SqlValue[]) =>
      enqueueCall(() => {
        const statement = connection.prepare(sql, parameters);
        try {
          const rows: Row[] = [];
          while (statement.step()) {
            rows.push(statement.getAsObject() as Row);
          }
          return rows;
        } finally {
          statement.free();
        }
      }),
    executeTransaction: statements =>
      enqueueCall(async () => {
        if (isDiskFull) {
          throw new Error('database or disk is full');
        }
        connection.run('BEGIN');
        try {
          for (const {sql, parameters = []} of statements) {
            // With an array, sql.js runs one statement per call, as op-sqlite does.
            connection.run(sql, parameters);
          }
          connection.run('COMMIT');
        } catch (error) {
          connection.run('ROLLBACK');
          throw error;
        }
        await onCommit?.(connection.export());
      }),
    setDiskFull(isFull) {
      isDiskFull = isFull;
    },
    exportBytes: () => enqueueCall(() => connection.export()),
  };
}
