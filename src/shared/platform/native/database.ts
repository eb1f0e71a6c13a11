import {exists} from '@dr.pogodin/react-native-fs';
import {open} from '@op-engineering/op-sqlite';
import pLimit from 'p-limit';
import type {Database, SqlValue} from '../storage';
import {DATA_DIRECTORY} from './directories';

const DATABASE_NAME = 'runsheet.sqlite';

export function checkDatabaseExists(): Promise<boolean> {
  return exists(`${DATA_DIRECTORY}/${DATABASE_NAME}`);
}

export async function openDatabase(): Promise<Database> {
  const connection = open({name: DATABASE_NAME, location: DATA_DIRECTORY});
  await connection.execute('PRAGMA journal_mode = WAL');
  await connection.execute('PRAGMA synchronous = FULL');
  await connection.execute('PRAGMA foreign_keys = ON');

  // `execute` bypasses op-sqlite's batch queue, so a query could overtake an earlier write.
  const runSerially = pLimit(1);

  return {
    queryRows: <Row>(sql: string, parameters?: SqlValue[]) =>
      runSerially(async () => {
        const {rows} = await connection.execute(sql, parameters);
        return rows as Row[];
      }),
    // `executeBatch` commits on the worker thread; `transaction` would block JavaScript for the fsync.
    executeTransaction: statements =>
      runSerially(async () => {
        // op-sqlite rejects an empty batch.
        if (statements.length > 0) {
          await connection.executeBatch(
            statements.map(({sql, parameters = []}) => [sql, parameters]),
          );
        }
      }),
  };
}
