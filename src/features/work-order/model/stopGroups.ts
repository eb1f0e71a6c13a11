import {isStopClosed} from '@/entities/work/model/selectors';
import type {Stop} from '@/shared/api/types';
import type {Coordinates} from '@/shared/platform';

/** The stops at one position. They share a marker, because separate markers would hide each other. */
export interface StopGroup extends Coordinates {
  id: string;
  stops: [Stop, ...Stop[]];
}

/** Leaves out stops without coordinates. */
export function groupStopsByPosition(stops: readonly Stop[]): StopGroup[] {
  const groupsById = new Map<string, StopGroup>();
  for (const stop of stops) {
    const {lat, lng} = stop;
    if (lat === null || lng === null) {
      continue;
    }
    const id = `${lat},${lng}`;
    const group = groupsById.get(id);
    if (group) {
      group.stops.push(stop);
    } else {
      groupsById.set(id, {id, lat, lng, stops: [stop]});
    }
  }
  return [...groupsById.values()];
}

/** A marker shows the selected stop, or else the first open one. */
export function getDisplayedStop(
  {stops}: StopGroup,
  selectedStopId: string | undefined,
): Stop {
  return (
    stops.find(stop => stop.id === selectedStopId) ??
    stops.find(stop => !isStopClosed(stop)) ??
    stops[0]
  );
}

/** A press selects the marker's displayed stop, and each further press the next of its group. */
export function getPressedStop(
  group: StopGroup,
  selectedStopId: string | undefined,
): Stop {
  const selectedIndex = group.stops.findIndex(
    stop => stop.id === selectedStopId,
  );
  return selectedIndex < 0
    ? getDisplayedStop(group, selectedStopId)
    : (group.stops[selectedIndex + 1] ?? group.stops[0]);
}
