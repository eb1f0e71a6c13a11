import type {ComponentProps} from 'react';
import type {StopPiece} from '@/entities/piece/model/stopPieces';
import {SeatBadge} from '@/entities/piece/ui/SeatBadge';
import {normalizeBarcode} from '@/entities/scan/model/normalizeBarcode';
import {joinDetails} from '@/shared/format';
import {useTranslation} from '@/shared/i18n';
import {ListRow, StatusBadge} from '@/shared/ui';

type PieceRowProps = StopPiece &
  Pick<
    ComponentProps<typeof ListRow>,
    'leading' | 'role' | 'aria-checked' | 'onPress'
  >;

export function PieceRow({
  piece,
  seat,
  isNotPickedUp,
  ...rowProps
}: PieceRowProps) {
  const {t} = useTranslation('stopFlow');

  return (
    <ListRow
      {...rowProps}
      titleVariant="code"
      title={normalizeBarcode(piece.barcode)}
      subtitle={joinDetails(
        !piece.expected && t('lineStatus.extra'),
        piece.description,
        piece.extra_note,
      )}
      trailing={
        isNotPickedUp ? (
          <StatusBadge
            icon="alert"
            tone="warning"
            label={t('scan.notPickedUp')}
          />
        ) : (
          seat && <SeatBadge label={seat.label} />
        )
      }
    />
  );
}
