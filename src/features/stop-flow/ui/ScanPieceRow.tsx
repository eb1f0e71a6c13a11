import {memo} from 'react';
import {View} from 'react-native';
import {isScanned} from '@/entities/piece/model/pieceCounts';
import type {StopPiece} from '@/entities/piece/model/stopPieces';
import type {Piece} from '@/shared/api/types';
import {useTranslation} from '@/shared/i18n';
import {Icon} from '@/shared/ui';
import {PieceRow} from './PieceRow';

export const ScanPieceRow = memo(function ScanPieceRow({
  onUndo,
  ...stopPiece
}: StopPiece & {onUndo(piece: Piece): void}) {
  const {t} = useTranslation('stopFlow');
  const isDone = isScanned(stopPiece.piece);

  return (
    <PieceRow
      {...stopPiece}
      leading={
        <View
          accessible
          role="img"
          aria-label={t(isDone ? 'scan.scanned' : 'scan.notScanned')}>
          <Icon
            name={isDone ? 'check-circle' : 'circle-outline'}
            color={isDone ? 'success' : 'textSecondary'}
          />
        </View>
      }
      onPress={isDone ? () => onUndo(stopPiece.piece) : undefined}
    />
  );
});
