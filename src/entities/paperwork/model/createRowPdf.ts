import {createReceiptReport} from '@/entities/receipt/model/receiptReport';
import type {WorkState} from '@/entities/work/model/workState';
import type {PaperworkDoc, PieceReceipt} from '@/shared/api/types';
import {joinDetails} from '@/shared/format/joinDetails';
import {
  createPdf,
  getPageFrame,
  type PdfSpecification,
} from '@/shared/pdf/createPdf';
import type {PrintContext} from '@/shared/pdf/printContext';
import {layoutReport} from '@/shared/pdf/report';
import {readDrawing, readPage, type PageStorage} from './pageFiles';
import {getRowTargetId, isReceipt, type PdfRow} from './pdfJobs';
import {getSignatureBounds} from './signatureBox';
import {createReportHeading, isTargetRefused} from './target';

interface PdfDependencies extends PageStorage, PrintContext {
  /** Receives a fraction from 0 to 1. */
  onProgress(fraction: number): void;
}

interface RowContent extends Pick<
  PdfSpecification,
  'title' | 'pages' | 'signature'
> {
  signatureCaption: string | null;
}

// The shares of the progress bar that reading pages and drawing sheets fill. Writing the file is the rest.
const READING_SHARE = 0.4;
const DRAWING_SHARE = 0.4;

async function loadDocumentContent(
  document: PaperworkDoc,
  dependencies: PdfDependencies,
): Promise<RowContent> {
  const {t, formatTimestamp, onProgress} = dependencies;
  const {page_paths, signature_path, signature_box, signed_at} = document;
  const pages: RowContent['pages'] = [];
  for (const fileId of page_paths) {
    pages.push(await readPage(dependencies, fileId));
    onProgress((READING_SHARE * pages.length) / page_paths.length);
  }
  return {
    title: t(`paperwork:kind.${document.kind}`),
    pages,
    signature:
      signature_path && signature_box
        ? {
            pageIndex: signature_box.page,
            drawing: await readDrawing(dependencies, signature_path),
            bounds: getSignatureBounds(signature_box),
          }
        : null,
    signatureCaption:
      signed_at &&
      t('signedBy', {
        name: document.signer_name,
        time: formatTimestamp(signed_at),
      }),
  };
}

async function layoutReceiptContent(
  state: WorkState,
  receipt: PieceReceipt,
  context: PrintContext,
): Promise<RowContent> {
  const heading = createReportHeading(state, receipt.source_id, context.t);
  const report = createReceiptReport(state, receipt, heading, context);
  return {
    title: report.title,
    pages: await layoutReport(
      report,
      context.fonts,
      getPageFrame(context.paperSize),
    ),
    signature: null,
    signatureCaption: null,
  };
}

/** Creates the PDF of a document or receipt. Every page of a refused stop's PDF is marked as such. */
export async function createRowPdf(
  state: WorkState,
  row: PdfRow,
  dependencies: PdfDependencies,
): Promise<Uint8Array> {
  const {t, fonts, paperSize, onProgress} = dependencies;
  const targetId = getRowTargetId(row);
  const {title, pages, signature, signatureCaption} = isReceipt(row)
    ? await layoutReceiptContent(state, row, dependencies)
    : await loadDocumentContent(row, dependencies);
  const {organizationName, reference} = createReportHeading(state, targetId, t);
  const stop = state.stops.get(targetId);

  return createPdf(
    {
      title: joinDetails(title, reference),
      author: organizationName,
      paperSize,
      pages,
      signature,
      getFooter: pageIndex => ({
        caption: pageIndex === signature?.pageIndex ? signatureCaption : null,
        reference: joinDetails(organizationName, reference, stop?.name),
        pageNumber: t('pageNumber', {
          number: pageIndex + 1,
          total: pages.length,
        }),
      }),
      alert: isTargetRefused(state, targetId)
        ? {label: t('refused'), detail: stop?.refusal_reason ?? ''}
        : null,
    },
    fonts,
    fraction => onProgress(READING_SHARE + DRAWING_SHARE * fraction),
  );
}
