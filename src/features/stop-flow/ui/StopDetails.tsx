import {
  useWindowCountdown,
  useWindowText,
} from '@/entities/stop/ui/useWindowText';
import {joinDetails, useFormatter} from '@/shared/format';
import {useTranslation} from '@/shared/i18n';
import {CardList, IconTile, ListRow, Text} from '@/shared/ui';
import type {StopProgress} from '../model/stopProgress';

export function StopDetails({progress}: {progress: StopProgress}) {
  const {t} = useTranslation(['stopFlow', 'common']);
  const {formatTime} = useFormatter();
  const {stop, pieces, expectedCount} = progress;
  const windowText = useWindowText(stop);
  const countdown = useWindowCountdown(stop);
  const warningTone = countdown?.warningTone;

  function describePieces() {
    const seatLabels = [
      ...new Set(pieces.flatMap(({seat}) => seat?.label ?? [])),
    ];
    const lastSeat = seatLabels.pop();
    const count = pieces.filter(({isNotPickedUp}) => isNotPickedUp).length;
    return joinDetails(
      lastSeat &&
        t(seatLabels.length > 0 ? 'arrive.inSeats' : 'arrive.inSeat', {
          seats: seatLabels.join(', '),
          lastSeat,
        }),
      count > 0 && t('arrive.notPickedUp', {count}),
    );
  }

  return (
    <CardList>
      {stop.arrived_at && (
        <ListRow
          leading={<IconTile icon="map-marker-check" tone="info" />}
          title={t('arrive.arrivedAt', {time: formatTime(stop.arrived_at)})}
        />
      )}
      {windowText && (
        <ListRow
          leading={
            <IconTile
              icon={warningTone ? 'clock-alert-outline' : 'clock-outline'}
              tone={warningTone ?? 'accent'}
            />
          }
          title={windowText}>
          {countdown && (
            <Text
              variant={warningTone ? 'detailStrong' : 'detail'}
              color={warningTone ?? 'textSecondary'}>
              {countdown.message}
            </Text>
          )}
        </ListRow>
      )}
      <ListRow
        leading={<IconTile icon="package-variant-closed" />}
        title={t('common:pieceCount', {count: expectedCount})}
        subtitle={describePieces()}
      />
      {stop.note?.trim() ? (
        <ListRow
          leading={<IconTile icon="note-text-outline" />}
          title={t('arrive.note')}
          subtitle={stop.note}
        />
      ) : null}
    </CardList>
  );
}
