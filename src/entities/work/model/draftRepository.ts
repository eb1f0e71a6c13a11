import type {PaperworkDoc} from '@/shared/api/types';
import type {Database, SqlStatement} from '@/shared/platform';

export async function loadDrafts(database: Database): Promise<PaperworkDoc[]> {
  const rows = await database.queryRows<{body: string}>(
    'SELECT body FROM draft_document ORDER BY rowid',
  );
  return rows.map(row => JSON.parse(row.body));
}

export function buildDraftWrite(draft: PaperworkDoc): SqlStatement {
  return {
    sql: 'INSERT INTO draft_document (id, body) VALUES (?, ?) ON CONFLICT (id) DO UPDATE SET body = excluded.body',
    parameters: [draft.id, JSON.stringify(draft)],
  };
}

export function buildDraftDelete(id: string): SqlStatement {
  return {sql: 'DELETE FROM draft_document WHERE id = ?', parameters: [id]};
}
