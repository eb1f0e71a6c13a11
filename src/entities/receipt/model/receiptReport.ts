import {listDocuments} from '@/entities/work/model/selectors';
import type {WorkState} from '@/entities/work/model/workState';
import type {PieceReceipt, ReceiptLineStatus, Stop} from '@/shared/api/types';
import {joinDetails} from '@/shared/format/joinDetails';
import type {PrintContext} from '@/shared/pdf/printContext';
import type {Report, ReportHeading} from '@/shared/pdf/report';
import type {ReportTone} from '@/shared/pdf/reportSections';
import {countReceiptPieces, getShortfall} from './receiptSummary';

type Translate = PrintContext['t'];
type Outcome = Pick<Report, 'title' | 'banner' | 'totals'>;

const LINE_TONES: Record<ReceiptLineStatus, ReportTone> = {
  confirmed: 'success',
  extra: 'warning',
  short: 'warning',
  returned: 'danger',
  not_collected: 'danger',
};

const createTotal = (label: string, count: number) => ({
  label,
  value: String(count),
});

function describeRefusal(
  receipt: PieceReceipt,
  stop: Stop,
  t: Translate,
): Outcome {
  const status = stop.kind === 'pickup' ? 'not_collected' : 'returned';
  return {
    title: t('receipt.title.refused'),
    banner: {
      tone: 'danger',
      title: t('refused'),
      details: [
        t(`receipt.refusedSummary.${stop.kind}`),
        t('receipt.reason', {reason: stop.refusal_reason}),
      ],
    },
    totals: [
      createTotal(t('count.expected'), receipt.pieces_expected),
      createTotal(
        t(`lineStatus.${status}`),
        countReceiptPieces(receipt, status),
      ),
    ],
  };
}

function describeOutcome(
  state: WorkState,
  receipt: PieceReceipt,
  t: Translate,
): Outcome {
  const stop = state.stops.get(receipt.source_id);
  if (stop?.status === 'refused') {
    return describeRefusal(receipt, stop, t);
  }

  const kind = stop?.kind ?? 'packing';
  const shortfall = getShortfall(receipt);
  const isComplete = stop ? stop.status === 'completed' : shortfall === 0;
  const reason = state.packingOrders.get(receipt.source_id)?.short_pack_reason;
  return {
    title: t(`receipt.title.${kind}`),
    banner: {
      tone: isComplete ? 'success' : 'warning',
      title: isComplete
        ? t('receipt.completed')
        : t(stop ? 'receipt.partial' : 'receipt.shortPacked'),
      details: [
        t(`receipt.summary.${kind}`, {
          confirmed: receipt.pieces_confirmed,
          expected: receipt.pieces_expected,
        }),
        ...(reason ? [t('receipt.reason', {reason})] : []),
      ],
    },
    totals: [
      createTotal(t('count.expected'), receipt.pieces_expected),
      createTotal(t('lineStatus.confirmed'), receipt.pieces_confirmed),
      createTotal(t('lineStatus.short'), shortfall),
      createTotal(t('lineStatus.extra'), countReceiptPieces(receipt, 'extra')),
    ],
  };
}

function createTable(
  receipt: PieceReceipt,
  t: Translate,
): Pick<Report, 'columns' | 'rows'> {
  const hasSeats = receipt.source_type === 'stop';
  return {
    columns: [
      {title: t('column.code'), widthFraction: 0.28},
      {title: t('column.description'), widthFraction: hasSeats ? 0.38 : 0.42},
      hasSeats
        ? {title: t('column.seat'), widthFraction: 0.16}
        : {title: t('column.quantity'), widthFraction: 0.12, align: 'right'},
      {title: t('column.status'), widthFraction: 0.18, align: 'right'},
    ],
    rows: receipt.lines.map(line => ({
      cells: [
        line.code,
        joinDetails(line.description, line.note),
        hasSeats ? (line.seat_label ?? '–') : String(line.quantity),
        t(`lineStatus.${line.status}`),
      ],
      tone: LINE_TONES[line.status],
    })),
  };
}

/** `heading` identifies the receipt's stop or packing order. */
export function createReceiptReport(
  state: WorkState,
  receipt: PieceReceipt,
  heading: ReportHeading,
  {t, formatTimestamp}: PrintContext,
): Report {
  const arrivedAt = state.stops.get(receipt.source_id)?.arrived_at;
  const signerNames = new Set(
    listDocuments(state, receipt.source_id).flatMap(
      document => document.signer_name ?? [],
    ),
  );
  const createField = (label: string, value?: string | null) =>
    value ? [{label, value}] : [];

  return {
    ...heading,
    ...describeOutcome(state, receipt, t),
    ...createTable(receipt, t),
    fields: [
      ...heading.fields,
      [
        ...createField(
          t('field.arrived'),
          arrivedAt && formatTimestamp(arrivedAt),
        ),
        ...createField(t('field.closed'), formatTimestamp(receipt.created_at)),
      ],
      createField(t('field.signer'), [...signerNames].join(', ')),
    ].filter(fields => fields.length > 0),
    note: receipt.lines.length === 0 ? t('noPieces') : null,
    signatureField: null,
  };
}
