import {countPieces, isReportable} from '@/entities/piece/model/pieceCounts';
import {listPackingLines, listPieces} from '@/entities/work/model/selectors';
import type {WorkState} from '@/entities/work/model/workState';
import {MAX_DOCUMENT_PAGES} from '@/shared/api/limits';
import type {Piece} from '@/shared/api/types';
import {joinDetails} from '@/shared/format/joinDetails';
import {getPageFrame} from '@/shared/pdf/createPdf';
import type {Drawing} from '@/shared/pdf/drawing';
import type {PrintContext} from '@/shared/pdf/printContext';
import {layoutReport, type Report} from '@/shared/pdf/report';
import {createSignatureBox, getSignatureBounds} from './signatureBox';
import {createReportHeading, type PaperworkTarget} from './target';

type Table = Pick<Report, 'totals' | 'columns' | 'rows'>;
type Translate = PrintContext['t'];

const PACKING_QUANTITIES = ['expected', 'received', 'packed'] as const;

function describeScan(piece: Piece, t: Translate): string {
  if (!piece.expected) {
    return t('lineStatus.extra');
  }
  return t(piece.scanned_at ? 'count.scanned' : 'pieceList.notScanned');
}

function createStopTable(
  state: WorkState,
  stopId: string,
  t: Translate,
): Table {
  const pieces = listPieces(state, stopId).filter(isReportable);
  const counts = countPieces(pieces);
  return {
    totals: [
      {label: t('count.expected'), value: `${counts.expectedCount}`},
      {label: t('count.scanned'), value: `${counts.scannedCount}`},
      {label: t('pieceList.notScanned'), value: `${counts.missingCount}`},
      {label: t('lineStatus.extra'), value: `${counts.extraCount}`},
    ],
    columns: [
      {title: t('column.code'), widthFraction: 0.32},
      {title: t('column.description'), widthFraction: 0.5},
      {title: t('column.scan'), widthFraction: 0.18, align: 'right'},
    ],
    rows: pieces.map(piece => ({
      cells: [
        piece.barcode,
        joinDetails(piece.description, piece.extra_note),
        describeScan(piece, t),
      ],
      tone: piece.expected && piece.scanned_at ? undefined : 'warning',
    })),
  };
}

function createPackingTable(
  state: WorkState,
  packingOrderId: string,
  t: Translate,
): Table {
  const lines = listPackingLines(state, packingOrderId);
  return {
    totals: PACKING_QUANTITIES.map(name => ({
      label: t(`count.${name}`),
      value: `${lines.reduce((sum, line) => sum + line[`qty_${name}`], 0)}`,
    })),
    columns: [
      {title: t('column.code'), widthFraction: 0.26},
      {title: t('column.description'), widthFraction: 0.35},
      ...PACKING_QUANTITIES.map(name => ({
        title: t(`count.${name}`),
        widthFraction: 0.13,
        align: 'right' as const,
      })),
    ],
    rows: lines.map(line => ({
      cells: [
        line.sku,
        line.description ?? '',
        ...PACKING_QUANTITIES.map(name => `${line[`qty_${name}`]}`),
      ],
    })),
  };
}

/**
 * Generates the pages that are signed when there is no paper. They state what
 * was scanned by `time` and no outcome, because the stop may still be refused.
 */
export async function createPieceListPages(
  state: WorkState,
  {targetType, targetId}: PaperworkTarget,
  time: string,
  {fonts, paperSize, t, formatTimestamp}: PrintContext,
): Promise<Drawing[]> {
  const pageSize = getPageFrame(paperSize);
  const heading = createReportHeading(state, targetId, t);
  const createTable =
    targetType === 'stop' ? createStopTable : createPackingTable;
  const table = createTable(state, targetId, t);

  async function layoutRows(rowCount: number): Promise<Drawing[]> {
    const omittedCount = table.rows.length - rowCount;
    const emptyNote = rowCount === 0 ? t('noPieces') : null;
    const report: Report = {
      ...heading,
      ...table,
      title: t('pieceList.title'),
      banner: null,
      fields: [
        ...heading.fields,
        [{label: t('field.prepared'), value: formatTimestamp(time)}],
      ],
      rows: table.rows.slice(0, rowCount),
      note:
        omittedCount > 0
          ? t('pieceList.omitted', {count: omittedCount})
          : emptyNote,
      signatureField: {
        label: t('pieceList.signature'),
        bounds: getSignatureBounds(createSignatureBox(0, pageSize)),
      },
    };
    const pages = await layoutReport(report, fonts, pageSize);
    return pages.length <= MAX_DOCUMENT_PAGES
      ? pages
      : layoutRows(
          Math.floor((rowCount * (MAX_DOCUMENT_PAGES - 1)) / pages.length),
        );
  }

  return layoutRows(table.rows.length);
}
