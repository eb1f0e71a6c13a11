import {randomUUID} from 'node:crypto';
import type {
  OutboxOperation,
  ReceiptInsert,
  StopUpdate,
} from '@/shared/api/types';
import {buildDocument} from '../testing/builders';
import type {PlannedStop} from '../seed/plan';

const getCurrentTime = () => new Date().toISOString();

export const buildArrival = ({id}: PlannedStop): OutboxOperation => ({
  table: 'stop',
  op: 'update',
  payload: {
    id,
    status: 'arrived',
    arrived_at: getCurrentTime(),
    arrival_lat: null,
    arrival_lng: null,
  },
});

/** Scans the stop's first piece. */
export const buildScan = ({
  id,
  pieces: [piece],
}: PlannedStop): OutboxOperation => ({
  table: 'scan_event',
  op: 'insert',
  payload: {
    id: randomUUID(),
    target_type: 'stop',
    target_id: id,
    piece_id: piece?.id,
    code: piece?.barcode ?? '',
    method: 'typed',
    result: 'accepted',
    at: getCurrentTime(),
    lat: null,
    lng: null,
  },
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

export function buildClose(
  {id, pieces}: PlannedStop,
  status: 'completed' | 'partial' | 'refused',
  columns: {refusal_reason?: string} = {},
): OutboxOperation {
  const lineStatus = (
    {completed: 'confirmed', partial: 'short', refused: 'returned'} as const
  )[status];
  const receipt: ReceiptInsert = {
    id: randomUUID(),
    pieces_expected: pieces.length,
    pieces_confirmed: status === 'completed' ? pieces.length : 0,
    lines: pieces.map(({barcode, description}) => ({
      code: barcode,
      description,
      seat_label: null,
      status: lineStatus,
      quantity: 1,
      note: null,
    })),
  };
  const payload = {
    id,
    status,
    closed_at: getCurrentTime(),
    receipt,
    ...columns,
  } as StopUpdate;
  return {table: 'stop', op: 'update', payload};
}
