import {normalizeBarcode} from '@/entities/scan/model/normalizeBarcode';
import type {Action, ActionResult} from '@/entities/work/model/action';
import {listPackingLines} from '@/entities/work/model/selectors';
import type {WorkState} from '@/entities/work/model/workState';
import type {
  OutboxErrorCode,
  PackingLine,
  PackingOrder,
  ReceiptLine,
} from '@/shared/api/types';
import {isValidReason, normalizeUserText} from '@/shared/lib/userText';
import {sumQuantities} from './quantities';

interface CompletionResult extends ActionResult {
  errorCode: OutboxErrorCode | null;
}

export function isReceiving({status}: PackingOrder): boolean {
  return status === 'assigned' || status === 'receiving';
}

/** Receiving may end short. */
export function finishReceiving(packingOrderId: string): Action {
  return state => {
    const order = state.packingOrders.get(packingOrderId);
    if (!order || !isReceiving(order)) {
      return {operations: []};
    }
    const payload = {id: packingOrderId, status: 'received'} as const;
    return {operations: [{table: 'packing_order', op: 'update', payload}]};
  };
}

function buildReceiptLines(line: PackingLine): ReceiptLine[] {
  const {expectedCount, packedCount} = sumQuantities([line]);
  const item = {
    code: normalizeBarcode(line.sku),
    description: line.description ?? '',
    seat_label: null,
    note: null,
  };
  const receiptLines: ReceiptLine[] = [
    {...item, status: 'confirmed', quantity: packedCount},
    {...item, status: 'short', quantity: expectedCount - packedCount},
  ];
  return receiptLines.filter(({quantity}) => quantity > 0);
}

/** Returns the code with which the server would reject the completion, or null. */
export function findCompletionError(
  state: WorkState,
  packingOrderId: string,
  shortPackReason: string | null,
): OutboxErrorCode | null {
  const order = state.packingOrders.get(packingOrderId);
  if (!order) {
    return 'removed';
  }
  if (order.status === 'completed') {
    return 'already_closed';
  }
  const totals = sumQuantities(listPackingLines(state, packingOrderId));
  const isShort = totals.packedCount < totals.expectedCount;
  return isShort && !isValidReason(shortPackReason ?? '')
    ? 'reason_required'
    : null;
}

/** `shortPackReason` is required, and stored, only when a line is not fully packed. */
export function completePackingOrder(
  packingOrderId: string,
  shortPackReason: string | null,
): Action<CompletionResult> {
  return (state, context) => {
    const errorCode = findCompletionError(
      state,
      packingOrderId,
      shortPackReason,
    );
    if (errorCode) {
      return {operations: [], errorCode};
    }
    const lines = listPackingLines(state, packingOrderId);
    const {expectedCount, packedCount} = sumQuantities(lines);
    const payload = {
      id: packingOrderId,
      status: 'completed' as const,
      completed_at: context.time,
      short_pack_reason:
        shortPackReason !== null && packedCount < expectedCount
          ? normalizeUserText(shortPackReason)
          : null,
      receipt: {
        id: context.createId(),
        pieces_expected: expectedCount,
        pieces_confirmed: packedCount,
        lines: lines.flatMap(buildReceiptLines),
      },
    };
    return {
      operations: [{table: 'packing_order', op: 'update', payload}],
      errorCode,
    };
  };
}
