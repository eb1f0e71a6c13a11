import {normalizeBarcode} from './normalizeBarcode';

export const MIN_ABSENCE_MS = 2000;

/**
 * The camera reports a label repeatedly while it is in view. The returned
 * predicate is true for the first report, and again after `MIN_ABSENCE_MS` without one.
 */
export function createReadFilter() {
  const lastReportMsByCode = new Map<string, number>();

  return function isNewRead(rawCode: string, timeMs: number): boolean {
    const code = normalizeBarcode(rawCode);
    const lastReportMs = lastReportMsByCode.get(code) ?? -Infinity;
    lastReportMsByCode.set(code, timeMs);
    return timeMs - lastReportMs >= MIN_ABSENCE_MS;
  };
}
