import type {OutboxItem} from '@/shared/api/types';
import type {Database} from '@/shared/platform';

/** What the driver did, kept outside the app so that the app cannot forget it. */
export interface Ledger {
  /** By item id, in enqueue order. */
  items: Map<string, OutboxItem>;
  sha256ByFileId: Map<string, string>;
}

/** Copies each outbox item into `ledger` as it commits, even when the app dies before it learns of the commit. */
export function recordCommittedItems(
  database: Database,
  ledger: Ledger,
): Database {
  return {
    queryRows: database.queryRows,
    async executeTransaction(statements) {
      await database.executeTransaction(statements);
      for (const {sql, parameters = []} of statements) {
        if (sql.startsWith('INSERT INTO outbox_item')) {
          const [, , itemJson] = parameters;
          const item: OutboxItem = JSON.parse(String(itemJson));
          ledger.items.set(item.id, item);
        }
      }
    },
  };
}
