import {useState} from 'react';
import {
  scanPackingUnit,
  type PackingScan,
} from '@/entities/packing-order/model/lineActions';
import type {PackingPhase} from '@/entities/packing-order/model/quantities';
import {normalizeBarcode} from '@/entities/scan/model/normalizeBarcode';
import type {ScanInput} from '@/entities/scan/model/scanEvent';
import {useScanFeedback} from '@/entities/scan/model/useScanFeedback';
import {useCommit} from '@/entities/work/model/useCommit';
import {useTranslation} from '@/shared/i18n';

export function usePackingScanning(
  packingOrderId: string,
  phase: PackingPhase,
) {
  const {t} = useTranslation('packing');
  const commit = useCommit();
  const {feedback, showFeedback} = useScanFeedback();
  const [feedbackPhase, setFeedbackPhase] = useState(phase);

  function describeScan(scan: PackingScan, code: string): string {
    if (scan.result === 'unknown') {
      return t('scan.unknown', {code});
    }
    const {qty_expected: total, qty_received: received} = scan.line;
    if (scan.result === 'accepted') {
      return t(`scan.accepted.${phase}`, {code, value: scan.quantity, total});
    }
    return phase === 'pack' && received < total
      ? t('scan.notReceived', {code, value: received, total})
      : t(`scan.duplicate.${phase}`, {code});
  }

  function submitScan(input: ScanInput) {
    return commit(scanPackingUnit(packingOrderId, phase, input), ({scan}) => {
      if (scan) {
        const code =
          scan.result === 'unknown'
            ? scan.code
            : normalizeBarcode(scan.line.sku);
        setFeedbackPhase(phase);
        showFeedback({
          result: scan.result,
          code,
          message: describeScan(scan, code),
        });
      }
    });
  }

  return {feedback: feedbackPhase === phase ? feedback : null, submitScan};
}
