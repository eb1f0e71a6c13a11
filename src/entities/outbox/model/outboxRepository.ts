import type {Database, SqlStatement} from '@/shared/platform';
import type {OutboxEntry} from './outboxEntry';

type EntryRow = Omit<OutboxEntry, 'item' | 'subject'> & {
  item: string;
  subject: string;
};

export async function loadEntries(
  database: Database,
  driverId: string,
): Promise<OutboxEntry[]> {
  const rows = await database.queryRows<EntryRow>(
    `SELECT item, driver_id AS driverId, subject, created_at AS createdAt, status,
       acknowledged_revision AS acknowledgedRevision, attempts, last_error AS lastError
     FROM outbox_item WHERE driver_id = ? ORDER BY position`,
    [driverId],
  );
  return rows.map(row => ({
    ...row,
    item: JSON.parse(row.item),
    subject: JSON.parse(row.subject),
  }));
}

export function buildEntryInsert(entry: OutboxEntry): SqlStatement {
  return {
    sql: `INSERT INTO outbox_item (id, driver_id, item, subject, created_at, status, acknowledged_revision, attempts, last_error)
          VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    parameters: [
      entry.item.id,
      entry.driverId,
      JSON.stringify(entry.item),
      JSON.stringify(entry.subject),
      entry.createdAt,
      entry.status,
      entry.acknowledgedRevision,
      entry.attempts,
      entry.lastError,
    ],
  };
}

export function buildEntryUpdate(entry: OutboxEntry): SqlStatement {
  return {
    sql: 'UPDATE outbox_item SET status = ?, acknowledged_revision = ?, attempts = ?, last_error = ? WHERE id = ?',
    parameters: [
      entry.status,
      entry.acknowledgedRevision,
      entry.attempts,
      entry.lastError,
      entry.item.id,
    ],
  };
}

export function buildEntryDelete(entry: OutboxEntry): SqlStatement {
  return {
    sql: 'DELETE FROM outbox_item WHERE id = ?',
    parameters: [entry.item.id],
  };
}

export const RESEND_ACKNOWLEDGED_ENTRIES: SqlStatement = {
  sql: "UPDATE outbox_item SET status = 'pending', acknowledged_revision = NULL WHERE status = 'acknowledged'",
};
