import type {OutboxItem} from '@/shared/api/types';
import type {Database} from '@/shared/platform';

/** What the driver did, kept outside the app so that a crash cannot lose it. */
export interface ActionLog {
  /** By item id, in enqueue order. */
  items: Map<string, OutboxItem>;
  sha256ByFileId: Map<string, string>;
}

/** Copies each outbox item into `actionLog` as it commits, even when the app crashes before the commit resolves. */
export function recordCommittedItems(
  database: Database,
  actionLog: ActionLog,
): Database {
  return {
    queryRows: database.queryRows,
    async executeTransaction(statements) {
      await database.executeTransaction(statements);
      for (const {sql, parameters = []} of statements) {
        if (sql.startsWith('INSERT INTO outbox_item')) {
          const [, , itemJson] = parameters;
          const item: OutboxItem = JSON.parse(String(itemJson));
          actionLog.items.set(item.id, item);
        }
      }
    },
  };
}
