import {createDocumentInsert, type Action} from '@/entities/work/model/action';
import {
  findReceipt,
  hasTarget,
  isDraft,
  isTargetOpen,
  listDocuments,
} from '@/entities/work/model/selectors';
import {
  getDocumentTargetId,
  type WorkState,
} from '@/entities/work/model/workState';
import type {PaperworkDoc, PieceReceipt} from '@/shared/api/types';
import {createPdfFileName} from '@/shared/pdf/fileName';
import {getOrderNumber, isTargetRefused} from './target';

/** A row that has a PDF, or is to get one. */
export type PdfRow = PaperworkDoc | PieceReceipt;

export function isReceipt(row: PdfRow): row is PieceReceipt {
  return 'source_id' in row;
}

export function findPdfRow(
  state: WorkState,
  rowId: string,
): PdfRow | undefined {
  return state.documents.get(rowId) ?? state.receipts.get(rowId);
}

export function getRowTargetId(row: PdfRow): string {
  return isReceipt(row) ? row.source_id : getDocumentTargetId(row);
}

/** Differs whenever a PDF of `row` would have to be made again: after a refusal or an edit of a draft. */
export function getPdfContentKey(state: WorkState, row: PdfRow): string {
  return JSON.stringify([
    row.id,
    isTargetRefused(state, getRowTargetId(row)),
    isReceipt(row) ? null : [row.kind, row.page_paths, row.signature_path],
  ]);
}

/** A receipt prints the signed-in driver's name, so only its author makes its PDF. */
export function canCreatePdf(state: WorkState, row: PdfRow): boolean {
  return (
    row.pdf_path === null &&
    (isReceipt(row)
      ? row.driver_id === state.driver.id
      : row.page_paths.length > 0)
  );
}

/** Lists the rows without a PDF whose stop or order is in `previous` and not in `next`. */
export function listDepartedRows(
  previous: WorkState,
  next: WorkState,
): PdfRow[] {
  return [...previous.documents.values(), ...previous.receipts.values()].filter(
    row => canCreatePdf(previous, row) && !hasTarget(next, getRowTargetId(row)),
  );
}

/** Lists the receipts, and the documents of closed stops and orders, that have no PDF. */
export function listRowsWithoutPdf(state: WorkState): PdfRow[] {
  const documents = [...state.documents.values()].filter(
    document =>
      canCreatePdf(state, document) &&
      !isTargetOpen(state, getDocumentTargetId(document)),
  );
  const isCurrent = (document: PaperworkDoc) =>
    listDocuments(state, getDocumentTargetId(document)).includes(document);
  // A superseded document goes last, so that its replacement gets the unnumbered file name.
  return [
    ...documents.filter(isCurrent),
    ...[...state.receipts.values()].filter(receipt =>
      canCreatePdf(state, receipt),
    ),
    ...documents.filter(document => !isCurrent(document)),
  ];
}

function createFileName(state: WorkState, row: PdfRow): string {
  const targetId = getRowTargetId(row);
  const kind = isReceipt(row) ? 'receipt' : row.kind;
  const stop = state.stops.get(targetId);
  const targetRows = [
    findReceipt(state, targetId),
    ...(state.documentIdsByTarget.get(targetId) ?? []).map(id =>
      state.documents.get(id),
    ),
  ];
  return createPdfFileName(
    getOrderNumber(state, targetId),
    stop ? `${stop.seq}-${kind}` : kind,
    targetRows.map(targetRow => targetRow?.file_name ?? null),
  );
}

function createPdfUpdate(state: WorkState, row: PdfRow, fileId: string) {
  const payload = {
    id: row.id,
    pdf_path: fileId,
    file_name: createFileName(state, row),
  };
  return {
    table: isReceipt(row) ? 'piece_receipt' : 'paperwork_doc',
    op: 'update',
    payload,
  } as const;
}

/**
 * Attaches a PDF that was made from `sourceRow` in `sourceState`, and ends a draft. Does nothing when the
 * row has a PDF or has changed since. A row whose stop or order has left the state still gets its PDF.
 */
export function attachPdf(
  sourceState: WorkState,
  sourceRow: PdfRow,
  fileId: string,
): Action {
  return state => {
    if (!hasTarget(state, getRowTargetId(sourceRow))) {
      return {operations: [createPdfUpdate(sourceState, sourceRow, fileId)]};
    }
    const row = findPdfRow(state, sourceRow.id);
    if (
      row?.pdf_path !== null ||
      getPdfContentKey(state, row) !== getPdfContentKey(sourceState, sourceRow)
    ) {
      return {operations: []};
    }
    const update = createPdfUpdate(state, row, fileId);
    return {
      operations: [
        !isReceipt(row) && isDraft(row)
          ? createDocumentInsert({...row, ...update.payload})
          : update,
      ],
    };
  };
}
