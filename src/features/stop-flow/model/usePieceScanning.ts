import {useState} from 'react';
import {
  addExtraPiece,
  scanPiece,
  undoScan,
  type PieceScan,
} from '@/entities/piece/model/pieceActions';
import {normalizeBarcode} from '@/entities/scan/model/normalizeBarcode';
import type {ScanInput} from '@/entities/scan/model/scanEvent';
import {
  useScanFeedback,
  type ScanFeedback,
} from '@/entities/scan/model/useScanFeedback';
import {getStopTitle} from '@/entities/stop/model/getStopTitle';
import {useCommit} from '@/entities/work/model/useCommit';
import type {Piece} from '@/shared/api/types';
import {useTranslation} from '@/shared/i18n';

export function usePieceScanning(stopId: string, onLastPiece: () => void) {
  const {t} = useTranslation('stopFlow');
  const commit = useCommit();
  const {feedback, showFeedback} = useScanFeedback();
  const [extraCode, setExtraCode] = useState<string | null>(null);
  const [undoPiece, setUndoPiece] = useState<Piece | null>(null);

  function describeScan(scan: PieceScan): ScanFeedback {
    if (scan.result !== 'unknown') {
      const code = normalizeBarcode(scan.piece.barcode);
      const message = t(`scan.${scan.result}`, {code});
      return {result: scan.result, code, message};
    }
    const {code, otherStop} = scan;
    return {
      result: 'unknown',
      code,
      message: otherStop
        ? t('scan.otherStop', {
            code,
            seq: otherStop.seq,
            name: getStopTitle(otherStop),
          })
        : t('scan.unknown', {code}),
      action: {label: t('extra.add'), onPress: () => setExtraCode(code)},
    };
  }

  function submitScan(input: ScanInput) {
    return commit(scanPiece(stopId, input), ({scan}) => {
      if (scan) {
        showFeedback(describeScan(scan));
      }
      if (scan?.result === 'accepted' && scan.isLastPiece) {
        onLastPiece();
      }
    });
  }

  async function confirmExtra(code: string, note: string) {
    if (await commit(addExtraPiece(stopId, code, note))) {
      setExtraCode(null);
      const message = t('extra.added', {code});
      showFeedback({result: 'accepted', code, message});
    }
  }

  async function confirmUndo(piece: Piece) {
    if (await commit(undoScan(piece.id))) {
      setUndoPiece(null);
      const code = normalizeBarcode(piece.barcode);
      showFeedback({result: 'undone', code, message: t('undo.done', {code})});
    }
  }

  return {
    feedback,
    submitScan,
    extraCode,
    cancelExtra: () => setExtraCode(null),
    confirmExtra,
    undoPiece,
    setUndoPiece,
    confirmUndo,
  };
}
