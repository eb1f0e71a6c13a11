import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {getStopTitle} from '@/entities/stop/model/getStopTitle';
import {StopKindTile} from '@/entities/stop/ui/StopKindTile';
import {StopStatusBadge} from '@/entities/stop/ui/StopStatusBadge';
import {useHoldLabel} from '@/entities/stop/ui/useHoldLabel';
import {
  useWindowCountdown,
  useWindowText,
} from '@/entities/stop/ui/useWindowText';
import {useWork} from '@/entities/work/model/WorkContext';
import type {Stop} from '@/shared/api/types';
import {joinDetails, useFormatter} from '@/shared/format';
import {ListRow, Text} from '@/shared/ui';

/** Selects its own stop, so a change to one stop re-renders one row. */
export const StopRow = memo(function StopRow({
  stopId,
  isNext,
}: {
  stopId: string;
  isNext: boolean;
}) {
  const stop = useWork(state => state.stops.get(stopId));

  return stop ? <StopRowContent stop={stop} isNext={isNext} /> : null;
});

function StopRowContent({stop, isNext}: {stop: Stop; isNext: boolean}) {
  const navigation = useNavigation();
  const {formatTime} = useFormatter();
  const holdLabel = useHoldLabel(stop);
  const windowText = useWindowText(stop);
  const title = getStopTitle(stop);

  return (
    <ListRow
      leading={<StopKindTile stop={stop} />}
      title={joinDetails(String(stop.seq), title)}
      subtitle={stop.closed_at ? formatTime(stop.closed_at) : windowText}
      trailing={
        <StopStatusBadge
          status={isNext && stop.status === 'pending' ? 'next' : stop.status}
        />
      }
      onPress={() => navigation.navigate('StopFlow', {stopId: stop.id})}>
      {holdLabel && (
        <Text variant="detailStrong" color="warning">
          {holdLabel}
        </Text>
      )}
      {!isNext && <WindowWarning stop={stop} />}
      {title !== stop.address && (
        <Text variant="detail" color="textSecondary">
          {stop.address}
        </Text>
      )}
    </ListRow>
  );
}

function WindowWarning({stop}: {stop: Stop}) {
  const countdown = useWindowCountdown(stop);

  return countdown?.warningTone ? (
    <Text variant="detailStrong" color={countdown.warningTone}>
      {countdown.message}
    </Text>
  ) : null;
}
