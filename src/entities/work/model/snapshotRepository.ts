import type {ChangedRows, Snapshot} from '@/shared/api/types';
import type {Database, SqlStatement} from '@/shared/platform';
import {mergeChangedRows} from './mergeChangedRows';
import {createWorkState, type WorkState} from './workState';

// A live update is stored beside the snapshot, so a scan's echo does not rewrite the whole day.

export async function loadServerState(
  database: Database,
): Promise<WorkState | null> {
  const [snapshot] = await database.queryRows<{revision: number; body: string}>(
    'SELECT revision, body FROM snapshot',
  );
  if (!snapshot) {
    return null;
  }
  const changeRows = await database.queryRows<{body: string}>(
    'SELECT body FROM snapshot_change ORDER BY position',
  );
  const changes = changeRows.map((row): ChangedRows => JSON.parse(row.body));
  const state = mergeChangedRows(createWorkState(JSON.parse(snapshot.body)), {
    work_orders: changes.flatMap(change => change.work_orders),
    stops: changes.flatMap(change => change.stops),
    pieces: changes.flatMap(change => change.pieces),
  });
  return {...state, revision: snapshot.revision};
}

export function buildSnapshotWrite(snapshot: Snapshot): SqlStatement[] {
  return [
    {
      sql: 'INSERT OR REPLACE INTO snapshot (id, revision, body) VALUES (1, ?, ?)',
      parameters: [snapshot.revision, JSON.stringify(snapshot)],
    },
    {sql: 'DELETE FROM snapshot_change'},
  ];
}

export function buildChangeWrite(
  revision: number,
  rows: ChangedRows,
): SqlStatement[] {
  return [
    {
      sql: 'INSERT INTO snapshot_change (body) VALUES (?)',
      parameters: [JSON.stringify(rows)],
    },
    {sql: 'UPDATE snapshot SET revision = ?', parameters: [revision]},
  ];
}

/** Lets any snapshot replace the stored one, even from a database that was restored to an earlier revision. */
export const RESET_SNAPSHOT_REVISION: SqlStatement = {
  sql: 'UPDATE snapshot SET revision = 0',
};
