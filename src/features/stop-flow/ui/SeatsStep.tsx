import type {StopPiece} from '@/entities/piece/model/stopPieces';
import {useTranslation} from '@/shared/i18n';
import {
  Banner,
  Button,
  ContinueButton,
  EmptyState,
  Icon,
  Screen,
  VirtualCardList,
} from '@/shared/ui';
import {areSeatsRequired} from '../model/steps';
import {useSeatSelection, type SeatSelection} from '../model/useSeatSelection';
import type {StopFlow} from '../model/useStopFlow';
import {PieceRow} from './PieceRow';
import {SeatGrid} from './SeatGrid';
import type {StepProps} from './stepProps';
import {StepTitle} from './StepTitle';

// Below a longer list the seats would be out of view, so they move above it.
const MAX_PIECES_ABOVE_SEATS = 5;

export function SeatsStep({flow, header}: StepProps) {
  const {t} = useTranslation('stopFlow');
  const selection = useSeatSelection(flow.progress);
  const {pieces, seats, selectedIds, selectedCount} = selection;
  const footer = <SeatsFooter flow={flow} selection={selection} />;

  if (seats.length === 0 || pieces.length === 0) {
    const cause = seats.length === 0 ? 'noSeats' : 'noPieces';
    return (
      <Screen header={header} footer={footer}>
        <EmptyState
          icon="truck-outline"
          title={t(`seats.${cause}.title`)}
          description={t(`seats.${cause}.description`)}
        />
      </Screen>
    );
  }

  function renderPiece(stopPiece: StopPiece) {
    const isSelected = selectedIds.has(stopPiece.piece.id);
    return (
      <PieceRow
        {...stopPiece}
        role="checkbox"
        aria-checked={isSelected}
        leading={
          <Icon
            name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
            color={isSelected ? 'primary' : 'textSecondary'}
          />
        }
        onPress={() => selection.togglePiece(stopPiece.piece.id)}
      />
    );
  }

  const isLongList = pieces.length > MAX_PIECES_ABOVE_SEATS;
  const seatGrid = (
    <SeatGrid
      seats={seats}
      selectedSeatId={selection.selectedSeat?.id}
      onSelect={selection.selectSeat}
    />
  );

  return (
    <Screen isScrollable={false} header={header} footer={footer}>
      <VirtualCardList
        items={pieces}
        getKey={({piece}) => piece.id}
        renderRow={renderPiece}
        header={
          <>
            <StepTitle
              title={t('seats.title')}
              detail={t('seats.count', {
                seatedCount:
                  pieces.length - flow.progress.unseatedPieces.length,
                total: pieces.length,
              })}
            />
            {isLongList && seatGrid}
            {isLongList && (
              <Button
                variant="tonal"
                label={t(selectedCount > 0 ? 'seats.clear' : 'seats.selectAll')}
                onPress={selection.toggleAllPieces}
              />
            )}
          </>
        }
        footer={!isLongList && seatGrid}
      />
    </Screen>
  );
}

function SeatsFooter({
  flow,
  selection,
}: {
  flow: StopFlow;
  selection: SeatSelection;
}) {
  const {t} = useTranslation('stopFlow');
  const {selectedSeat, selectedCount} = selection;
  const unseatedCount = flow.progress.unseatedPieces.length;

  if (selectedSeat && selectedCount > 0) {
    const seat = selectedSeat.label;
    return (
      <>
        {selection.exceedsCapacity && (
          <Banner
            tone="warning"
            message={t('seats.overCapacity', {
              seat,
              capacity: selectedSeat.capacity,
            })}
          />
        )}
        <Button
          label={t('seats.assign', {count: selectedCount, seat})}
          onPress={selection.assignSelectedSeat}
        />
      </>
    );
  }
  if (areSeatsRequired(flow.progress) && flow.outcome?.status !== 'refused') {
    return (
      <Button
        isDisabled
        label={
          selectedCount > 0
            ? t('seats.chooseSeat', {count: selectedCount})
            : t('seats.choosePieces')
        }
        onPress={flow.openNextStep}
      />
    );
  }
  return (
    <ContinueButton
      isStepDone={unseatedCount === 0}
      unfinishedLabel={t('seats.skip')}
      onPress={flow.openNextStep}
    />
  );
}
