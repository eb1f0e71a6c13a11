import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {getTargetName} from '@/entities/paperwork/model/target';
import {StopKindTile} from '@/entities/stop/ui/StopKindTile';
import {useWork} from '@/entities/work/model/WorkContext';
import type {PieceReceipt} from '@/shared/api/types';
import {joinDetails, useFormatter} from '@/shared/format';
import {useTranslation} from '@/shared/i18n';
import {CardRow, IconTile, ListRow} from '@/shared/ui';
import {ReceiptBadge} from './ReceiptBadge';

interface ReceiptRowProps {
  receipt: PieceReceipt;
  isFirst: boolean;
  isLast: boolean;
}

export const ReceiptRow = memo(function ReceiptRow({
  receipt,
  isFirst,
  isLast,
}: ReceiptRowProps) {
  const {t} = useTranslation('receipts');
  const {formatTime} = useFormatter();
  const navigation = useNavigation();
  const stop = useWork(state => state.stops.get(receipt.source_id));
  const name = useWork(state => getTargetName(state, receipt.source_id));
  const packingLineCount = useWork(
    state => state.lineIdsByPackingOrder.get(receipt.source_id)?.length ?? 0,
  );

  return (
    <CardRow isFirst={isFirst} isLast={isLast}>
      <ListRow
        hasChevron
        leading={
          stop ? (
            <StopKindTile stop={stop} />
          ) : (
            <IconTile icon="package-variant-closed" />
          )
        }
        title={name}
        titleLineLimit={2}
        subtitle={joinDetails(
          stop
            ? t('stopNumber', {seq: stop.seq})
            : t('lineCount', {count: packingLineCount}),
          formatTime(receipt.created_at),
        )}
        trailing={<ReceiptBadge receipt={receipt} stopStatus={stop?.status} />}
        onPress={() => navigation.navigate('PdfViewer', {id: receipt.id})}
      />
    </CardRow>
  );
});
