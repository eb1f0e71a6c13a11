import type {WorkState} from '@/entities/work/model/workState';
import type {PieceReceipt} from '@/shared/api/types';
import {formatLocalDate} from '@/shared/format/createFormatter';

export type ReceiptListItem =
  /** `workOrderNumber` is null for the section of packing orders. */
  | {type: 'section'; key: string; workOrderNumber: string | null}
  | {
      type: 'receipt';
      key: string;
      receipt: PieceReceipt;
      isFirst: boolean;
      isLast: boolean;
    };

const PACKING_SECTION_KEY = 'packing-orders';

/** Lists the receipts of the local `date` by work order, newest first, with packing orders last. */
export function buildReceiptList(
  {
    receipts,
    stops,
    workOrders,
  }: Pick<WorkState, 'receipts' | 'stops' | 'workOrders'>,
  date: string,
): ReceiptListItem[] {
  const sortedReceipts = [...receipts.values()]
    .filter(receipt => formatLocalDate(receipt.created_at) === date)
    .sort(
      (left, right) =>
        Number(right.source_type === 'stop') -
          Number(left.source_type === 'stop') ||
        Date.parse(right.created_at) - Date.parse(left.created_at),
    );

  const receiptsBySection = new Map<string, PieceReceipt[]>();
  for (const receipt of sortedReceipts) {
    const key =
      stops.get(receipt.source_id)?.work_order_id ?? PACKING_SECTION_KEY;
    const sectionReceipts = receiptsBySection.get(key) ?? [];
    sectionReceipts.push(receipt);
    receiptsBySection.set(key, sectionReceipts);
  }

  return [...receiptsBySection].flatMap(
    ([key, sectionReceipts]): ReceiptListItem[] => [
      {
        type: 'section',
        key,
        workOrderNumber: workOrders.get(key)?.number ?? null,
      },
      ...sectionReceipts.map((receipt, index) => ({
        type: 'receipt' as const,
        key: receipt.id,
        receipt,
        isFirst: index === 0,
        isLast: index === sectionReceipts.length - 1,
      })),
    ],
  );
}
