import {useMemo, useState} from 'react';
import {getStopTitle} from '@/entities/stop/model/getStopTitle';
import {listStops} from '@/entities/work/model/selectors';
import {useWork} from '@/entities/work/model/WorkContext';
import {joinDetails} from '@/shared/format';
import {useTranslation} from '@/shared/i18n';
import type {MapMarker} from '@/shared/platform';
import {
  getDisplayedStop,
  getPressedStop,
  groupStopsByPosition,
} from '../model/stopGroups';
import {StopMarker} from './StopMarker';

/** More full-size markers than this cover each other on a phone's screen. */
const MAX_FULL_SIZE_MARKERS = 30;

/** The map's markers and its selection, which starts at `initialStopId`. */
export function useStopMarkers(
  workOrderId: string,
  initialStopId: string | undefined,
) {
  const {t} = useTranslation(['stop', 'workOrder']);
  const stops = useWork(state => listStops(state, workOrderId));
  const groups = useMemo(() => groupStopsByPosition(stops), [stops]);
  const [pressedStopId, setPressedStopId] = useState<string>();
  const selectedStopId =
    stops.find(stop => stop.id === pressedStopId)?.id ?? initialStopId;

  const markers = useMemo(
    () =>
      groups.map((group): MapMarker => {
        const stop = getDisplayedStop(group, selectedStopId);
        const otherCount = group.stops.length - 1;
        const isSelected = stop.id === selectedStopId;
        return {
          id: group.id,
          isSelected,
          lat: group.lat,
          lng: group.lng,
          accessibilityLabel: joinDetails(
            t('number', {seq: stop.seq}),
            getStopTitle(stop),
            t(`kind.${stop.kind}`),
            t(`status.${stop.status}`),
            otherCount > 0 &&
              t('workOrder:map.otherStops', {count: otherCount}),
          ),
          content: (
            <StopMarker
              stop={stop}
              otherCount={otherCount}
              isSelected={isSelected}
              isCompact={!isSelected && groups.length > MAX_FULL_SIZE_MARKERS}
            />
          ),
        };
      }),
    [groups, selectedStopId, t],
  );

  function pressMarker(markerId: string) {
    const group = groups.find(({id}) => id === markerId);
    setPressedStopId(group && getPressedStop(group, selectedStopId).id);
  }

  const unplottedCount =
    stops.length - groups.flatMap(group => group.stops).length;
  return {markers, selectedStopId, unplottedCount, pressMarker};
}
