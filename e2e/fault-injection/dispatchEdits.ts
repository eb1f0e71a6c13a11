import type {Pool} from 'pg';
import {type DayPlan, listPlanRows} from '../../dev/seed/plan';
import type {Random} from './random';

/** Makes one random change to `plan` with plain SQL. `otherPlan` belongs to another driver. */
export async function applyDispatchEdit(
  pool: Pool,
  random: Random,
  plan: DayPlan,
  otherPlan: DayPlan,
): Promise<void> {
  const rows = listPlanRows([plan]);
  const stopId = random.pickItem(rows.stops)?.id;
  const workOrderId = plan.workOrders[0]?.id;
  const label = `EDIT-${random.nextInteger(1, 9999)}`;
  const edits: [string, ...unknown[]][] = [
    ['UPDATE stop SET removed_at = now() WHERE id = $1', stopId],
    [
      'UPDATE stop SET removed_at = NULL WHERE work_order_id = $1 AND removed_at IS NOT NULL',
      workOrderId,
    ],
    [
      'UPDATE stop SET work_order_id = $2 WHERE id = $1 AND closed_at IS NULL',
      stopId,
      otherPlan.workOrders[0]?.id,
    ],
    ['UPDATE stop SET work_order_id = $2 WHERE id = $1', stopId, workOrderId],
    ['UPDATE stop SET address = $2 WHERE id = $1', stopId, label],
    ['UPDATE stop SET note = $2 WHERE id = $1', stopId, label],
    [
      'UPDATE stop SET seq = $2 WHERE id = $1',
      stopId,
      random.nextInteger(1, 9),
    ],
    ['UPDATE stop SET linked_pickup_stop_id = NULL WHERE id = $1', stopId],
    [
      "INSERT INTO stop (work_order_id, seq, kind, address) VALUES ($1, 10, 'delivery', $2)",
      workOrderId,
      label,
    ],
    ['INSERT INTO piece (stop_id, barcode) VALUES ($1, $2)', stopId, label],
    [
      'UPDATE piece SET removed_at = now() WHERE id = $1',
      random.pickItem(rows.pieces)?.id,
    ],
    [
      'UPDATE packing_line SET qty_expected = $2 WHERE id = $1',
      random.pickItem(rows.packing_lines)?.id,
      random.nextInteger(1, 4),
    ],
  ];
  const [statement, ...parameters] = random.pickItem(edits) ?? [''];
  await pool.query(statement, parameters);
}
