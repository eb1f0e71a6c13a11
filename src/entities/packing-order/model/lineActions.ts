import {matchBarcode} from '@/entities/scan/model/matchBarcode';
import {normalizeBarcode} from '@/entities/scan/model/normalizeBarcode';
import {
  createScanEvent,
  findCodeError,
  type ScanInput,
} from '@/entities/scan/model/scanEvent';
import type {Action, ActionResult} from '@/entities/work/model/action';
import {isTargetOpen, listPackingLines} from '@/entities/work/model/selectors';
import type {PackingLine} from '@/shared/api/types';
import {
  buildLineUpdate,
  getQuantity,
  getQuantityRange,
  isValidQuantity,
  type PackingPhase,
} from './quantities';

export type PackingScan =
  | {result: 'accepted'; line: PackingLine; quantity: number}
  | {result: 'duplicate'; line: PackingLine}
  | {result: 'unknown'; code: string};

interface PackingScanResult extends ActionResult {
  /** Null when the order takes no scans or the code is invalid. */
  scan: PackingScan | null;
}

function classifyScan(
  lines: readonly PackingLine[],
  phase: PackingPhase,
  rawCode: string,
): PackingScan {
  const matches = matchBarcode(rawCode, lines, line => line.sku);
  const openLine = matches.find(line =>
    isValidQuantity(line, phase, getQuantity(line, phase) + 1),
  );
  if (openLine) {
    const quantity = getQuantity(openLine, phase) + 1;
    return {result: 'accepted', line: openLine, quantity};
  }
  return matches[0]
    ? {result: 'duplicate', line: matches[0]}
    : {result: 'unknown', code: normalizeBarcode(rawCode)};
}

export function scanPackingUnit(
  packingOrderId: string,
  phase: PackingPhase,
  input: ScanInput,
): Action<PackingScanResult> {
  return (state, context) => {
    if (!isTargetOpen(state, packingOrderId) || findCodeError(input.rawCode)) {
      return {operations: [], scan: null};
    }
    const lines = listPackingLines(state, packingOrderId);
    const scan = classifyScan(lines, phase, input.rawCode);
    const fields = {
      target_type: 'packing_order',
      target_id: packingOrderId,
      result: scan.result,
      packing_line:
        scan.result === 'accepted'
          ? buildLineUpdate(scan.line, phase, scan.quantity)
          : null,
    } as const;
    return {operations: [createScanEvent(input, fields, context)], scan};
  };
}

export function setLineQuantity(
  lineId: string,
  phase: PackingPhase,
  quantity: number,
): Action {
  return state => {
    const line = state.packingLines.get(lineId);
    if (
      !line ||
      !isTargetOpen(state, line.packing_order_id) ||
      !isValidQuantity(line, phase, quantity) ||
      quantity === getQuantity(line, phase)
    ) {
      return {operations: []};
    }
    const payload = buildLineUpdate(line, phase, quantity);
    return {operations: [{table: 'packing_line', op: 'update', payload}]};
  };
}

/** Relative to the stored quantity, so that taps faster than rendering all count. */
export function stepLineQuantity(
  lineId: string,
  phase: PackingPhase,
  delta: 1 | -1,
): Action {
  return (state, context) => {
    const line = state.packingLines.get(lineId);
    if (!line) {
      return {operations: []};
    }
    const quantity = Math.min(
      getQuantity(line, phase) + delta,
      getQuantityRange(line, phase).max,
    );
    return setLineQuantity(lineId, phase, quantity)(state, context);
  };
}
