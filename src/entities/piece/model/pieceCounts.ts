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

export function countPieces(pieces: readonly Piece[]): PieceCounts {
  const expectedPieces = pieces.filter(piece => piece.expected);
  const scannedCount = expectedPieces.filter(isScanned).length;
  return {
    expectedCount: expectedPieces.length,
    scannedCount,
    missingCount: expectedPieces.length - scannedCount,
    extraCount: pieces.length - expectedPieces.length,
  };
}
