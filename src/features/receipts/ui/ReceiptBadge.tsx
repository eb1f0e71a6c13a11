import {
  countReceiptPieces,
  getShortfall,
} from '@/entities/receipt/model/receiptSummary';
import {STOP_STATUS_APPEARANCE} from '@/entities/stop/ui/stopAppearance';
import type {PieceReceipt, StopStatus} from '@/shared/api/types';
import {useTranslation} from '@/shared/i18n';
import {StatusBadge} from '@/shared/ui';

interface ReceiptBadgeProps {
  receipt: PieceReceipt;
  /** Absent for a packing order. */
  stopStatus: StopStatus | undefined;
}

export function ReceiptBadge({receipt, stopStatus}: ReceiptBadgeProps) {
  const {t} = useTranslation('receipts');

  if (stopStatus === 'refused') {
    const count = countReceiptPieces(receipt, 'returned');
    return (
      <StatusBadge
        {...STOP_STATUS_APPEARANCE.refused}
        label={count > 0 ? t('returned', {count}) : t('refused')}
      />
    );
  }

  const shortfall = getShortfall(receipt);
  const isPartial = shortfall > 0 || stopStatus === 'partial';
  return (
    <StatusBadge
      {...STOP_STATUS_APPEARANCE[isPartial ? 'partial' : 'completed']}
      label={
        shortfall > 0
          ? t('short', {count: shortfall})
          : t('confirmed', {
              confirmed: receipt.pieces_confirmed,
              expected: receipt.pieces_expected,
            })
      }
    />
  );
}
