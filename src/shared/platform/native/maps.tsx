import {
  Camera,
  MapView as MapboxView,
  MarkerView,
  setAccessToken,
  setTelemetryEnabled,
  StyleURL,
} from '@rnmapbox/maps';
import {useEffect, useEffectEvent, useMemo, useState} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import type {Maps, MapViewProps} from '../media';
import type {Coordinates} from '../system';

/** About 200 m on each side, so that a single stop is shown with its surrounding streets. */
const BOUNDS_MARGIN_DEGREES = 0.002;
const CAMERA_PADDING = {
  paddingTop: 48,
  paddingRight: 48,
  paddingBottom: 48,
  paddingLeft: 48,
};

function FittedCamera({points}: {points: Coordinates[]}) {
  const longitudes = points.map(point => point.lng);
  const latitudes = points.map(point => point.lat);
  const east = Math.max(...longitudes) + BOUNDS_MARGIN_DEGREES;
  const north = Math.max(...latitudes) + BOUNDS_MARGIN_DEGREES;
  const west = Math.min(...longitudes) - BOUNDS_MARGIN_DEGREES;
  const south = Math.min(...latitudes) - BOUNDS_MARGIN_DEGREES;
  // A new `bounds` object moves the camera, which would undo the driver's panning.
  const bounds = useMemo(
    () => ({ne: [east, north], sw: [west, south]}),
    [east, north, west, south],
  );
  return (
    <Camera
      bounds={bounds}
      padding={CAMERA_PADDING}
      animationMode="none"
      animationDuration={0}
    />
  );
}

function StopMap({
  markers,
  driverPosition,
  isDark,
  onMarkerPress,
  onLoad,
  onError,
}: MapViewProps) {
  return (
    <MapboxView
      style={styles.map}
      styleURL={isDark ? StyleURL.Dark : StyleURL.Street}
      scaleBarEnabled={false}
      pitchEnabled={false}
      rotateEnabled={false}
      onDidFinishLoadingMap={onLoad}
      onMapLoadingError={onError}>
      {markers.length > 0 && <FittedCamera points={markers} />}
      {markers.map(marker => (
        <MarkerView
          key={marker.id}
          coordinate={[marker.lng, marker.lat]}
          isSelected={marker.isSelected}
          allowOverlap>
          <Pressable
            accessibilityRole="button"
            accessibilityLabel={marker.accessibilityLabel}
            onPress={() => onMarkerPress(marker.id)}>
            {marker.content}
          </Pressable>
        </MarkerView>
      ))}
      {/* Not Mapbox's location puck, which would read the position outside a run. */}
      {driverPosition && (
        <MarkerView
          coordinate={[driverPosition.lng, driverPosition.lat]}
          allowOverlap
          pointerEvents="none">
          <View style={styles.driverDot} />
        </MarkerView>
      )}
    </MapboxView>
  );
}

export function createMaps(accessToken: string): Maps {
  // The SDK is initialized by the first map and not at start-up, which it would delay.
  async function initializeSdk() {
    await setAccessToken(accessToken);
    // On Android, this call and a mounted map both crash unless the token is already set.
    setTelemetryEnabled(false);
  }
  let initialization: Promise<void> | undefined;

  function MapView(props: MapViewProps) {
    const [isSdkReady, setIsSdkReady] = useState(false);
    const reportError = useEffectEvent(props.onError);
    useEffect(() => {
      initialization ??= initializeSdk();
      initialization.then(
        () => setIsSdkReady(true),
        () => reportError(),
      );
    }, []);
    return isSdkReady ? <StopMap {...props} /> : null;
  }

  return {isConfigured: accessToken.startsWith('pk.'), MapView};
}

const styles = StyleSheet.create({
  map: {flex: 1},
  driverDot: {
    width: 20,
    height: 20,
    borderRadius: 10,
    borderWidth: 3,
    borderColor: '#FFFFFF',
    backgroundColor: '#1A73E8',
  },
});
