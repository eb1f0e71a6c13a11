import {areGs1CodesEquivalent, parseGs1Code} from './gs1';
import {normalizeBarcode} from './normalizeBarcode';

/**
 * Returns the candidates that `rawCode` identifies, in their original order.
 * An exact match wins. A GS1 equivalent counts only when it selects a single barcode.
 */
export function matchBarcode<Candidate>(
  rawCode: string,
  candidates: readonly Candidate[],
  getBarcode: (candidate: Candidate) => string,
): Candidate[] {
  const code = normalizeBarcode(rawCode);
  const getCode = (candidate: Candidate) =>
    normalizeBarcode(getBarcode(candidate));
  const exactMatches = candidates.filter(
    candidate => getCode(candidate) === code,
  );
  const gs1Code = exactMatches.length === 0 ? parseGs1Code(rawCode) : null;
  if (gs1Code === null) {
    return exactMatches;
  }

  const equivalents = candidates.filter(candidate => {
    const candidateCode = parseGs1Code(getBarcode(candidate));
    return (
      candidateCode !== null && areGs1CodesEquivalent(gs1Code, candidateCode)
    );
  });
  return new Set(equivalents.map(getCode)).size === 1 ? equivalents : [];
}
