import type {PackingLine, PackingLineUpdate} from '@/shared/api/types';

export type PackingPhase = 'receive' | 'pack';

export interface PackingTotals {
  expectedCount: number;
  receivedCount: number;
  packedCount: number;
}

export function getQuantity(line: PackingLine, phase: PackingPhase): number {
  return phase === 'receive' ? line.qty_received : line.qty_packed;
}

// Dispatch can lower `qty_expected` below what the driver already counted, so both bounds are capped by it.
export function getQuantityRange(line: PackingLine, phase: PackingPhase) {
  return phase === 'receive'
    ? {
        min: Math.min(line.qty_packed, line.qty_expected),
        max: line.qty_expected,
      }
    : {min: 0, max: Math.min(line.qty_received, line.qty_expected)};
}

export function isValidQuantity(
  line: PackingLine,
  phase: PackingPhase,
  quantity: number,
): boolean {
  const {min, max} = getQuantityRange(line, phase);
  return Number.isInteger(quantity) && quantity >= min && quantity <= max;
}

/** Returns NaN for anything but a whole number. */
export function parseQuantity(text: string): number {
  return /^\d+$/.test(text.trim()) ? Number(text) : NaN;
}

export function buildLineUpdate(
  line: PackingLine,
  phase: PackingPhase,
  quantity: number,
): PackingLineUpdate {
  const getNextQuantity = (updatedPhase: PackingPhase) =>
    updatedPhase === phase
      ? quantity
      : Math.min(getQuantity(line, updatedPhase), line.qty_expected);
  return {
    id: line.id,
    qty_received: getNextQuantity('receive'),
    qty_packed: getNextQuantity('pack'),
  };
}

export function sumQuantities(lines: readonly PackingLine[]): PackingTotals {
  const sumField = (field: 'qty_expected' | 'qty_received' | 'qty_packed') =>
    lines.reduce(
      (sum, line) => sum + Math.min(line[field], line.qty_expected),
      0,
    );
  return {
    expectedCount: sumField('qty_expected'),
    receivedCount: sumField('qty_received'),
    packedCount: sumField('qty_packed'),
  };
}
