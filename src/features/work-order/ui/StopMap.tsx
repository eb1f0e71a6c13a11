import {useState} from 'react';
import {ScrollView, View} from 'react-native';
import {useLocation} from '@/entities/location/model/LocationContext';
import {useTranslation} from '@/shared/i18n';
import {usePlatform} from '@/shared/platform/PlatformContext';
import {createStyles, spacing, useTheme} from '@/shared/theme';
import {Banner, CardRow, EmptyState} from '@/shared/ui';
import {useNextStopId} from '../model/useNextStopId';
import {StopRow} from './StopRow';
import {useStopMarkers} from './useStopMarkers';

type LoadStatus = 'loading' | 'loaded' | 'incomplete' | 'failed';

interface StopMapProps {
  workOrderId: string;
  onShowList(): void;
}

export function StopMap({workOrderId, onShowList}: StopMapProps) {
  const {t} = useTranslation(['workOrder', 'common']);
  const styles = useStyles();
  const {isDark} = useTheme();
  const {maps} = usePlatform();
  const driverPosition = useLocation(location => location.lastFix);
  const nextStopId = useNextStopId(workOrderId);
  const {markers, selectedStopId, unplottedCount, pressMarker} = useStopMarkers(
    workOrderId,
    nextStopId,
  );
  const [loadStatus, setLoadStatus] = useState<LoadStatus>('loading');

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
          onMarkerPress={pressMarker}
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
          {unplottedCount > 0 && (
            <Banner
              tone="neutral"
              message={t('map.unplotted', {
                count: unplottedCount,
              })}
            />
          )}
        </View>
      </View>
      {/* The card is below the map, where it covers neither a marker nor the required attribution. */}
      {selectedStopId && (
        <ScrollView style={styles.cardArea} contentContainerStyle={styles.card}>
          <CardRow isFirst isLast>
            <StopRow
              stopId={selectedStopId}
              isNext={selectedStopId === nextStopId}
            />
          </CardRow>
        </ScrollView>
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
  cardArea: {flexGrow: 0, maxHeight: '45%'},
  card: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
}));
