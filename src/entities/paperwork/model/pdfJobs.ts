import {createDocumentInsert, type Action} from '@/entities/work/model/action';
import {
  findReceipt,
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

/** Lists the receipts, and the documents of closed stops and orders, that have no PDF. */
export function listRowsWithoutPdf(state: WorkState): PdfRow[] {
  const documents = [...state.documents.values()].filter(
    document =>
      document.pdf_path === null &&
      document.page_paths.length > 0 &&
      !isTargetOpen(state, getDocumentTargetId(document)),
  );
  const isCurrent = (document: PaperworkDoc) =>
    listDocuments(state, getDocumentTargetId(document)).includes(document);
  // A superseded document goes last, so that its replacement gets the unnumbered file name.
  return [
    ...documents.filter(isCurrent),
    ...[...state.receipts.values()].filter(({pdf_path}) => pdf_path === null),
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

/** Does nothing when the row has a PDF, or has changed since `contentKey` was taken. It ends a draft. */
export function attachPdf(
  rowId: string,
  contentKey: string,
  fileId: string,
): Action {
  return state => {
    const row = findPdfRow(state, rowId);
    if (row?.pdf_path !== null || getPdfContentKey(state, row) !== contentKey) {
      return {operations: []};
    }
    const payload = {
      id: rowId,
      pdf_path: fileId,
      file_name: createFileName(state, row),
    };
    if (isReceipt(row)) {
      return {operations: [{table: 'piece_receipt', op: 'update', payload}]};
    }
    return {
      operations: [
        isDraft(row)
          ? createDocumentInsert({...row, ...payload})
          : {table: 'paperwork_doc', op: 'update', payload},
      ],
    };
  };
}
