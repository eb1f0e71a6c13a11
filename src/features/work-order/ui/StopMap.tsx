import {useMemo, useState} from 'react';
import {ScrollView, View} from 'react-native';
import {useShallow} from 'zustand/react/shallow';
import {useLocation} from '@/entities/location/model/LocationContext';
import {getStopTitle} from '@/entities/stop/model/getStopTitle';
import {listStops} from '@/entities/work/model/selectors';
import {useWork} from '@/entities/work/model/WorkContext';
import type {Stop} from '@/shared/api/types';
import {joinDetails} from '@/shared/format';
import {useTranslation} from '@/shared/i18n';
import type {Coordinates, MapMarker} from '@/shared/platform';
import {usePlatform} from '@/shared/platform/PlatformContext';
import {createStyles, spacing, useTheme} from '@/shared/theme';
import {Banner, CardRow, EmptyState} from '@/shared/ui';
import {useNextStopId} from '../model/useNextStopId';
import {StopMarker} from './StopMarker';
import {StopRow} from './StopRow';

type LoadStatus = 'loading' | 'loaded' | 'incomplete' | 'failed';

interface StopMapProps {
  workOrderId: string;
  onShowList(): void;
}

function hasCoordinates(stop: Stop): stop is Stop & Coordinates {
  return stop.lat !== null && stop.lng !== null;
}

export function StopMap({workOrderId, onShowList}: StopMapProps) {
  const {t} = useTranslation(['workOrder', 'stop', 'common']);
  const styles = useStyles();
  const {isDark} = useTheme();
  const {maps} = usePlatform();
  const driverPosition = useLocation(location => location.lastFix);
  const stops = useWork(useShallow(state => listStops(state, workOrderId)));
  const nextStopId = useNextStopId(workOrderId);
  const [pressedStopId, setPressedStopId] = useState<string>();
  const [loadStatus, setLoadStatus] = useState<LoadStatus>('loading');
  const selectedStopId =
    stops.find(stop => stop.id === pressedStopId)?.id ?? nextStopId;

  const markers = useMemo(
    () =>
      stops.filter(hasCoordinates).map((stop): MapMarker => ({
        id: stop.id,
        lat: stop.lat,
        lng: stop.lng,
        accessibilityLabel: joinDetails(
          t('stop:number', {seq: stop.seq}),
          getStopTitle(stop),
          t(`stop:kind.${stop.kind}`),
          t(`stop:status.${stop.status}`),
        ),
        content: (
          <StopMarker stop={stop} isSelected={stop.id === selectedStopId} />
        ),
      })),
    [stops, selectedStopId, t],
  );

  function renderUnavailable(
    reason: 'notConfigured' | 'noCoordinates' | 'failed',
  ) {
    return (
      <ScrollView contentContainerStyle={styles.message}>
        <EmptyState
          icon="map-marker-off-outline"
          title={t('map.unavailable')}
          description={t(`map.${reason}`)}
          action={
            reason === 'failed'
              ? {
                  label: t('common:retry'),
                  onPress: () => setLoadStatus('loading'),
                }
              : {label: t('map.backToList'), onPress: onShowList}
          }
        />
      </ScrollView>
    );
  }

  if (!maps.isConfigured) {
    return renderUnavailable('notConfigured');
  }
  if (markers.length === 0) {
    return renderUnavailable('noCoordinates');
  }
  if (loadStatus === 'failed') {
    return renderUnavailable('failed');
  }
  return (
    <>
      <View style={styles.map}>
        <maps.MapView
          markers={markers}
          driverPosition={driverPosition}
          isDark={isDark}
          onMarkerPress={setPressedStopId}
          onLoad={() => setLoadStatus('loaded')}
          onError={() =>
            setLoadStatus(status =>
              status === 'loaded' || status === 'incomplete'
                ? 'incomplete'
                : 'failed',
            )
          }
        />
        <View style={styles.notices}>
          {loadStatus === 'loading' && (
            <Banner
              tone="neutral"
              icon="map-outline"
              message={t('map.loading')}
            />
          )}
          {loadStatus === 'incomplete' && (
            <Banner tone="warning" message={t('map.incomplete')} />
          )}
          {markers.length < stops.length && (
            <Banner
              tone="neutral"
              message={t('map.unplotted', {
                count: stops.length - markers.length,
              })}
            />
          )}
        </View>
      </View>
      {/* The card is below the map, where it covers neither a marker nor the required attribution. */}
      {selectedStopId && (
        <View style={styles.card}>
          <CardRow isFirst isLast>
            <StopRow
              stopId={selectedStopId}
              isNext={selectedStopId === nextStopId}
            />
          </CardRow>
        </View>
      )}
    </>
  );
}

const useStyles = createStyles(colors => ({
  map: {flex: 1, backgroundColor: colors.inset},
  message: {flexGrow: 1, padding: spacing.lg},
  notices: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.lg,
    right: spacing.lg,
    gap: spacing.sm,
    pointerEvents: 'none',
  },
  card: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
}));
