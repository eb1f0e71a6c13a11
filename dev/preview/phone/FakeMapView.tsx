import {useEffect, useEffectEvent} from 'react';
import type {Coordinates, MapViewProps} from '@/shared/platform';
import {usePreviewStore} from './previewStore';

const PADDING_PERCENT = 15;

function getOffsetPercent(value: number, values: number[]) {
  const minimum = Math.min(...values);
  const range = Math.max(...values) - minimum;
  const fraction = range > 0 ? (value - minimum) / range : 0.5;
  return `${PADDING_PERCENT + fraction * (100 - 2 * PADDING_PERCENT)}%`;
}

/** Plots the markers on a grid, with no tiles. */
export function FakeMapView({
  markers,
  driverPosition,
  isDark,
  onMarkerPress,
  onLoad,
  onError,
}: MapViewProps) {
  const isFailing = usePreviewStore(
    ({settings}) => settings.mapState === 'failing' || !settings.isOnline,
  );
  const reportLoad = useEffectEvent(onLoad);
  const reportError = useEffectEvent(onError);
  useEffect(() => (isFailing ? reportError() : reportLoad()), [isFailing]);

  const projectPoint = ({lat, lng}: Coordinates) => ({
    left: getOffsetPercent(
      lng,
      markers.map(marker => marker.lng),
    ),
    top: getOffsetPercent(
      -lat,
      markers.map(marker => -marker.lat),
    ),
  });

  return (
    <div className="map" data-dark={isDark}>
      {driverPosition && (
        <div className="map-driver" style={projectPoint(driverPosition)} />
      )}
      {markers.map(marker => (
        <button
          key={marker.id}
          aria-label={marker.accessibilityLabel}
          style={{...projectPoint(marker), zIndex: Number(marker.isSelected)}}
          onClick={() => onMarkerPress(marker.id)}>
          {marker.content}
        </button>
      ))}
    </div>
  );
}
