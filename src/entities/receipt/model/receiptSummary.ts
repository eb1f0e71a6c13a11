import type {PieceReceipt, ReceiptLineStatus} from '@/shared/api/types';

export function countReceiptPieces(
  receipt: PieceReceipt,
  status: ReceiptLineStatus,
): number {
  return receipt.lines
    .filter(line => line.status === status)
    .reduce((count, line) => count + line.quantity, 0);
}

export function getShortfall(receipt: PieceReceipt): number {
  return receipt.pieces_expected - receipt.pieces_confirmed;
}
