import assert from 'node:assert/strict';
import type {Pool} from 'pg';
import type {OutboxItem} from '@/shared/api/types';

/** One value that an item sets. An undefined value is not checked. */
type Write = [table: string, rowId: string, column: string, value: unknown];

// Undoing an extra piece removes it instead of clearing its scan.
const IS_SCANNED =
  'scanned_at IS NOT NULL AND (expected OR removed_at IS NULL)';

function listScanWrites({
  payload: scan,
}: Extract<OutboxItem, {table: 'scan_event'}>): Write[] {
  if (scan.packing_line) {
    return listLineWrites(scan.packing_line);
  }
  if (scan.piece_id && scan.result === 'accepted') {
    return [['piece', scan.piece_id, IS_SCANNED, true]];
  }
  // An undo clears the seat only at a pickup, so the seat is no longer checked.
  return scan.piece_id && scan.result === 'undone'
    ? [
        ['piece', scan.piece_id, IS_SCANNED, false],
        ['piece', scan.piece_id, 'seat_id', undefined],
      ]
    : [];
}

function listLineWrites({
  id,
  qty_received,
  qty_packed,
}: {
  id: string;
  qty_received: number;
  qty_packed: number;
}): Write[] {
  return [
    ['packing_line', id, 'qty_received', qty_received],
    ['packing_line', id, 'qty_packed', qty_packed],
  ];
}

function listWrites(item: OutboxItem): Write[] {
  const {id} = item.payload;
  switch (item.table) {
    case 'scan_event':
      return listScanWrites(item);
    case 'work_order':
      return [['work_order', id, 'status', item.payload.status]];
    case 'stop':
      return item.payload.status === 'arrived'
        ? []
        : [
            ['stop', id, 'status', item.payload.status],
            ['stop', id, 'closed_at', new Date(item.payload.closed_at)],
          ];
    case 'piece':
      return item.op === 'update'
        ? [['piece', id, 'seat_id', item.payload.seat_id]]
        : [];
    case 'packing_line':
      return listLineWrites(item.payload);
    case 'packing_order':
      return item.payload.status === 'completed'
        ? [['packing_order', id, 'status', 'completed']]
        : [];
    case 'paperwork_doc':
      return item.op === 'insert'
        ? [['paperwork_doc', id, 'page_paths', item.payload.page_paths]]
        : [];
    case 'piece_receipt':
      return [['piece_receipt', id, 'pdf_path', item.payload.pdf_path]];
  }
}

/** A replayed item would leave an earlier value in a column. A conflict's update may or may not apply, so it is not checked. */
async function verifyLastWrites(
  pool: Pool,
  items: OutboxItem[],
  conflictIds: Set<string>,
) {
  const lastWrites = new Map<string, Write>();
  for (const item of items) {
    for (const [table, rowId, column, value] of listWrites(item)) {
      lastWrites.set(`${table} ${rowId} ${column}`, [
        table,
        rowId,
        column,
        conflictIds.has(item.id) ? undefined : value,
      ]);
    }
  }
  for (const [name, [table, rowId, column, value]] of lastWrites) {
    if (value !== undefined) {
      const {rows} = await pool.query(
        `SELECT ${column} AS value FROM ${table} WHERE id = $1`,
        [rowId],
      );
      assert.deepEqual(
        rows,
        [{value}],
        `${name} is ${JSON.stringify(rows)}, not ${JSON.stringify(value)}`,
      );
    }
  }
}

function listReceiptIds(items: OutboxItem[]): string[] {
  return items.flatMap(({payload}) =>
    'receipt' in payload ? [payload.receipt.id] : [],
  );
}

/** Checks that each item took effect exactly once, and resolves the number of conflicts. */
export async function verifyEffects(
  pool: Pool,
  driverId: string,
  items: OutboxItem[],
): Promise<number> {
  const queryIds = async (statement: string) =>
    (await pool.query<{id: string}>(statement, [driverId])).rows
      .map(row => row.id)
      .sort();
  const listInsertedIds = (table: OutboxItem['table']) =>
    items
      .filter(item => item.table === table && item.op === 'insert')
      .map(item => item.payload.id);
  const conflictIds = await queryIds(
    "SELECT item_id AS id FROM outbox_receipt WHERE driver_id = $1 AND status = 'conflict'",
  );
  const expectedIdsByQuery: [string, string[]][] = [
    [
      'SELECT item_id AS id FROM outbox_receipt WHERE driver_id = $1',
      items.map(item => item.id),
    ],
    [
      'SELECT item_id AS id FROM outbox_conflict WHERE driver_id = $1',
      conflictIds,
    ],
    ['SELECT item_id AS id FROM outbox_rejection WHERE driver_id = $1', []],
    [
      'SELECT id FROM scan_event WHERE driver_id = $1',
      listInsertedIds('scan_event'),
    ],
    [
      'SELECT id FROM piece WHERE added_by_driver_id = $1',
      listInsertedIds('piece'),
    ],
    [
      'SELECT id FROM paperwork_doc WHERE driver_id = $1',
      listInsertedIds('paperwork_doc'),
    ],
    [
      `SELECT id FROM piece_receipt WHERE driver_id = $1
       UNION SELECT receipt_id FROM outbox_conflict WHERE driver_id = $1 AND receipt_id IS NOT NULL`,
      listReceiptIds(items),
    ],
    // No refused stop counts as delivered.
    [
      `SELECT stop.id FROM stop JOIN piece_receipt receipt ON receipt.source_id = stop.id
       WHERE receipt.driver_id = $1 AND stop.refusal_reason IS NOT NULL AND (stop.status <> 'refused' OR receipt.pieces_confirmed > 0
         OR EXISTS (SELECT FROM paperwork_doc WHERE stop_id = stop.id AND kind = 'pod'))`,
      [],
    ],
    // No delivery stays held behind a collected pickup.
    [
      `SELECT delivery.id FROM stop delivery JOIN stop pickup ON pickup.id = delivery.linked_pickup_stop_id
       JOIN stop_owner owner ON owner.stop_id = pickup.id
       WHERE owner.driver_id = $1 AND NOT owner.is_removed AND delivery.status = 'held' AND pickup.status IN ('completed', 'partial')`,
      [],
    ],
  ];
  for (const [statement, expectedIds] of expectedIdsByQuery) {
    const ids = await queryIds(statement);
    assert.deepEqual(
      ids,
      [...expectedIds].sort(),
      `${statement} returned ${ids.length} ids; expected ${expectedIds.length} others`,
    );
  }
  await verifyLastWrites(pool, items, new Set(conflictIds));
  return conflictIds.length;
}
