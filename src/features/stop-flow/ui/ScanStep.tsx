import {useCallback, useDeferredValue, useMemo} from 'react';
import type {StopPiece} from '@/entities/piece/model/stopPieces';
import {normalizeBarcode} from '@/entities/scan/model/normalizeBarcode';
import {ScanPanel} from '@/entities/scan/ui/ScanPanel';
import {joinDetails} from '@/shared/format';
import {useTranslation} from '@/shared/i18n';
import {
  ConfirmSheet,
  ContinueButton,
  Screen,
  Text,
  VirtualCardList,
} from '@/shared/ui';
import {sortForScanning} from '../model/stopProgress';
import {usePieceScanning} from '../model/usePieceScanning';
import {ExtraPieceSheet} from './ExtraPieceSheet';
import {ScanPieceRow} from './ScanPieceRow';
import type {StepProps} from './stepProps';
import {StepTitle} from './StepTitle';

export function ScanStep({
  flow,
  header,
  isPaused,
}: StepProps & {isPaused: boolean}) {
  const {t} = useTranslation('stopFlow');
  const {stop, pieces, expectedCount, scannedCount, missingCount, extraCount} =
    flow.progress;
  const scanning = usePieceScanning(stop.id, flow.advanceAfterLastScan);
  const {extraCode, undoPiece, setUndoPiece} = scanning;
  // A scan reorders the rows. That layout follows the result, so that it does not delay it.
  const listedPieces = useDeferredValue(pieces);
  const sortedPieces = useMemo(
    () => sortForScanning(listedPieces),
    [listedPieces],
  );
  const renderPiece = useCallback(
    (stopPiece: StopPiece) => (
      <ScanPieceRow {...stopPiece} onUndo={setUndoPiece} />
    ),
    [setUndoPiece],
  );

  return (
    <Screen
      isScrollable={false}
      header={header}
      footer={
        <ContinueButton
          isStepDone={missingCount === 0}
          unfinishedLabel={t('scan.continueMissing', {count: missingCount})}
          onPress={flow.openNextStep}
        />
      }>
      <VirtualCardList
        items={sortedPieces}
        getKey={({piece}) => piece.id}
        renderRow={renderPiece}
        header={
          <>
            <ScanPanel
              feedback={scanning.feedback}
              isPaused={isPaused || extraCode !== null || undoPiece !== null}
              onScan={scanning.submitScan}
            />
            <StepTitle
              title={t('scan.count', {scannedCount, expectedCount})}
              detail={joinDetails(
                missingCount > 0 && t('scan.remaining', {count: missingCount}),
                extraCount > 0 && t('extraCount', {count: extraCount}),
              )}
            />
          </>
        }
        footer={
          (pieces.length === 0 || scannedCount + extraCount > 0) && (
            <Text isCentered variant="detail" color="textSecondary">
              {t(pieces.length === 0 ? 'scan.noPieces' : 'undo.hint')}
            </Text>
          )
        }
      />
      <ExtraPieceSheet
        code={extraCode}
        onClose={scanning.cancelExtra}
        onConfirm={scanning.confirmExtra}
      />
      {undoPiece && (
        <ConfirmSheet
          isOpen
          onClose={() => setUndoPiece(null)}
          icon="undo-variant"
          title={t('undo.title', {code: normalizeBarcode(undoPiece.barcode)})}
          description={t(undoPiece.expected ? 'undo.expected' : 'undo.extra')}
          confirmLabel={t('undo.confirm')}
          onConfirm={() => scanning.confirmUndo(undoPiece)}
        />
      )}
    </Screen>
  );
}
