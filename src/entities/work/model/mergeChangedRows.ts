import type {ChangedRows} from '@/shared/api/types';
import {indexStops, type WorkState} from './workState';

/** False when a changed row is unknown here or has a new parent, which only a snapshot can describe. */
export function canMergeChangedRows(
  state: WorkState,
  rows: ChangedRows,
): boolean {
  return (
    rows.work_orders.every(
      row => state.workOrders.get(row.id)?.manifest_id === row.manifest_id,
    ) &&
    rows.stops.every(
      row => state.stops.get(row.id)?.work_order_id === row.work_order_id,
    ) &&
    rows.pieces.every(row => state.pieces.get(row.id)?.stop_id === row.stop_id)
  );
}

function replaceRows<Row extends {id: string}>(
  rowsById: ReadonlyMap<string, Row>,
  changedRows: Row[],
) {
  if (changedRows.length === 0) {
    return rowsById;
  }
  const mergedRows = new Map(rowsById);
  changedRows.forEach(row => mergedRows.set(row.id, row));
  return mergedRows;
}

export function mergeChangedRows(
  state: WorkState,
  rows: ChangedRows,
): WorkState {
  const stops = replaceRows(state.stops, rows.stops);
  return {
    ...state,
    workOrders: replaceRows(state.workOrders, rows.work_orders),
    stops,
    pieces: replaceRows(state.pieces, rows.pieces),
    ...(rows.stops.length > 0 && indexStops(stops.values())),
  };
}
