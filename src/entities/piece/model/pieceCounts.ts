import type {Piece} from '@/shared/api/types';

export interface PieceCounts {
  expectedCount: number;
  /** Expected pieces only: an extra never offsets a shortage. */
  scannedCount: number;
  missingCount: number;
  extraCount: number;
}

export function isScanned(piece: Piece): boolean {
  return piece.scanned_at !== null;
}

/** Dispatch may list a piece that it does not expect. It is an extra, and is printed, only once it is scanned. */
export function isReportable(piece: Piece): boolean {
  return piece.expected || isScanned(piece);
}

export function countPieces(pieces: readonly Piece[]): PieceCounts {
  const expectedPieces = pieces.filter(piece => piece.expected);
  const scannedCount = expectedPieces.filter(isScanned).length;
  return {
    expectedCount: expectedPieces.length,
    scannedCount,
    missingCount: expectedPieces.length - scannedCount,
    extraCount: pieces.filter(isScanned).length - scannedCount,
  };
}
