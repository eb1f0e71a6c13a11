import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {getStopTitle} from '@/entities/stop/model/getStopTitle';
import {splitAddress} from '@/entities/stop/model/splitAddress';
import {StopKindTile} from '@/entities/stop/ui/StopKindTile';
import {StopStatusBadge} from '@/entities/stop/ui/StopStatusBadge';
import {useHoldLabel} from '@/entities/stop/ui/useHoldLabel';
import {
  useWindowWarning,
  useWindowText,
} from '@/entities/stop/ui/useWindowText';
import {useWork} from '@/entities/work/model/WorkContext';
import type {Stop} from '@/shared/api/types';
import {joinDetails, useFormatter} from '@/shared/format';
import {spacing} from '@/shared/theme';
import {ListRow, SplitRow, Text} from '@/shared/ui';

const MIN_WIDTH_FOR_TITLE_BADGE = 360;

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
  const timeText = stop.closed_at ? formatTime(stop.closed_at) : windowText;
  const {width, fontScale} = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_TITLE_BADGE;

  const badge = (
    <StopStatusBadge
      status={isNext && stop.status === 'pending' ? 'next' : stop.status}
    />
  );
  const street = title !== stop.address && (
    <Detail>{splitAddress(stop.address).street}</Detail>
  );

  return (
    <ListRow
      leading={<StopKindTile stop={stop} />}
      title={joinDetails(String(stop.seq), title)}
      titleLineLimit={3}
      trailing={!isNarrow && badge}
      details={
        <>
          {holdLabel && (
            <Text variant="detailStrong" color="warning">
              {holdLabel}
            </Text>
          )}
          {!isNext && <WindowWarning stop={stop} />}
          {isNarrow && street}
          <SplitRow style={isNarrow ? styles.badgeLine : styles.streetLine}>
            {isNarrow ? badge : street}
            {timeText && <Detail>{timeText}</Detail>}
          </SplitRow>
        </>
      }
      onPress={() => navigation.navigate('StopFlow', {stopId: stop.id})}
    />
  );
}

function Detail({children}: {children: string}) {
  return (
    <Text variant="detail" color="textSecondary">
      {children}
    </Text>
  );
}

function WindowWarning({stop}: {stop: Stop}) {
  const countdown = useWindowWarning(stop);

  return countdown?.warningTone ? (
    <Text variant="detailStrong" color={countdown.warningTone}>
      {countdown.message}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({
  badgeLine: {marginTop: spacing.xs, columnGap: spacing.sm},
  streetLine: {rowGap: 0},
});
