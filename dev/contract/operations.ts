import {randomUUID} from 'node:crypto';
import type {OutboxOperation, Piece, ReceiptInsert} from '@/shared/api/types';
import type {PlannedStop} from '../seed/plan';
import {buildDocument} from '../testing/builders';
import {buildClose, buildScan} from '../testing/operationBuilders';

// Operations on planned rows, with the unique ids and consistent receipts that a server requires.

const LINE_STATUS_BY_OUTCOME = {
  completed: 'confirmed',
  partial: 'short',
  refused: 'returned',
} as const;

export const buildPieceScan = ({id, stop_id, barcode}: Piece) =>
  buildScan({
    id: randomUUID(),
    target_id: stop_id,
    piece_id: id,
    code: barcode,
  });

/** Without pages, the document is one whose upload failed. */
export const buildDocumentInsert = (
  {id}: PlannedStop,
  pageFileIds: string[],
): OutboxOperation => ({
  table: 'paperwork_doc',
  op: 'insert',
  payload: buildDocument({
    id: randomUUID(),
    stop_id: id,
    page_paths: pageFileIds,
    upload_state: pageFileIds.length > 0 ? 'uploaded' : 'failed',
  }),
});

export function buildCloseWithReceipt(
  {id, pieces}: PlannedStop,
  status: keyof typeof LINE_STATUS_BY_OUTCOME,
  refusalReason?: string,
): OutboxOperation {
  const receipt: ReceiptInsert = {
    id: randomUUID(),
    pieces_expected: pieces.length,
    pieces_confirmed: status === 'completed' ? pieces.length : 0,
    lines: pieces.map(({barcode, description}) => ({
      code: barcode,
      description,
      seat_label: null,
      status: LINE_STATUS_BY_OUTCOME[status],
      quantity: 1,
      note: null,
    })),
  };
  return buildClose(status, id, {receipt, refusalReason});
}
