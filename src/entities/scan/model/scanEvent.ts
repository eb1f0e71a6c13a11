import type {ActionContext} from '@/entities/work/model/action';
import {MAX_CODE_LENGTH} from '@/shared/api/limits';
import type {
  OutboxOperation,
  ScanEventInsert,
  ScanMethod,
} from '@/shared/api/types';
import {countCodePoints} from '@/shared/lib/userText';
import {normalizeBarcode} from './normalizeBarcode';

export interface ScanInput {
  /** As read or typed: GS1 matching needs the separators that normalization removes. */
  rawCode: string;
  method: ScanMethod;
}

export type CodeError = 'empty' | 'tooLong';

export function findCodeError(rawCode: string): CodeError | null {
  const length = countCodePoints(normalizeBarcode(rawCode));
  if (length === 0) {
    return 'empty';
  }
  return length > MAX_CODE_LENGTH ? 'tooLong' : null;
}

export function createScanEvent(
  {rawCode, method}: ScanInput,
  fields: Pick<
    ScanEventInsert,
    'target_type' | 'target_id' | 'result' | 'piece_id' | 'packing_line'
  >,
  context: ActionContext,
): OutboxOperation {
  return {
    table: 'scan_event',
    op: 'insert',
    payload: {
      ...fields,
      id: context.createId(),
      code: normalizeBarcode(rawCode),
      method,
      at: context.time,
      lat: context.position?.lat ?? null,
      lng: context.position?.lng ?? null,
    },
  };
}
