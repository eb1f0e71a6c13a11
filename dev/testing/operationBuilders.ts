import type {OutboxOperation, ScanEventInsert} from '@/shared/api/types';
import {buildReceiptInsert, TEST_TIME} from './builders';

export function buildArrival(stopId = 'stop'): OutboxOperation {
  return {
    table: 'stop',
    op: 'update',
    payload: {
      id: stopId,
      status: 'arrived',
      arrived_at: TEST_TIME,
      arrival_lat: null,
      arrival_lng: null,
    },
  };
}

export function buildClose(
  status: 'completed' | 'partial' | 'refused',
  stopId = 'stop',
  {receipt = buildReceiptInsert(), refusalReason = 'Damaged'} = {},
): OutboxOperation {
  const payload = {
    id: stopId,
    closed_at: TEST_TIME,
    receipt,
  };
  return {
    table: 'stop',
    op: 'update',
    payload:
      status === 'refused'
        ? {...payload, status, refusal_reason: refusalReason}
        : {...payload, status},
  };
}

export function buildScan(
  overrides: Partial<ScanEventInsert> = {},
): OutboxOperation {
  return {
    table: 'scan_event',
    op: 'insert',
    payload: {
      id: 'scan',
      target_type: 'stop',
      target_id: 'stop',
      code: 'PKG-1',
      method: 'camera',
      result: 'accepted',
      at: TEST_TIME,
      lat: null,
      lng: null,
      piece_id: 'piece',
      ...overrides,
    },
  };
}
