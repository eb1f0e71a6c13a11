import type {OutboxOperation} from '@/shared/api/types';
import type {sync} from '@/shared/i18n/en/sync';

export interface OperationDescription {
  key: keyof typeof sync.operation;
  code?: string;
}

/** Chooses the text that names `operation` in the driver's words. */
export function describeOperation(
  operation: OutboxOperation,
): OperationDescription {
  switch (operation.table) {
    case 'work_order':
      return {
        key:
          operation.payload.status === 'in_progress'
            ? 'runStarted'
            : 'runEnded',
      };
    case 'stop':
      return {key: operation.payload.status};
    case 'scan_event':
      return {
        key: operation.payload.result === 'undone' ? 'scanUndone' : 'scan',
        code: operation.payload.code,
      };
    case 'piece':
      return operation.op === 'insert'
        ? {key: 'extraPiece', code: operation.payload.barcode}
        : {key: 'seat'};
    case 'packing_line':
      return {key: 'quantity'};
    case 'packing_order':
      return {
        key:
          operation.payload.status === 'received'
            ? 'orderReceived'
            : 'orderCompleted',
      };
    case 'paperwork_doc':
      if (operation.op === 'update') {
        return {key: 'pdf'};
      }
      return {key: operation.payload.stamped ? 'signature' : 'document'};
    case 'piece_receipt':
      return {key: 'receipt'};
  }
}
