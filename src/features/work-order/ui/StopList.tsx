import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef, useState, type RefObject} from 'react';
import {StyleSheet, View} from 'react-native';
import {LocationDeniedBanner} from '@/entities/work-order/ui/LocationDeniedBanner';
import {isStopClosed, listStops} from '@/entities/work/model/selectors';
import {useWork} from '@/entities/work/model/WorkContext';
import type {WorkOrder} from '@/shared/api/types';
import {useTranslation} from '@/shared/i18n';
import {useDeepEqual} from '@/shared/lib/useDeepEqual';
import {spacing} from '@/shared/theme';
import {
  Banner,
  Button,
  CardRow,
  EmptyState,
  listContentStyle,
} from '@/shared/ui';
import {countCollapsibleStops, searchStops} from '../model/stopList';
import {useNextStopId} from '../model/useNextStopId';
import {NextStopCard} from './NextStopCard';
import {StopRow} from './StopRow';

interface StopListProps {
  workOrder: WorkOrder;
  /** Null outside search. */
  query: string | null;
}

export function StopList({workOrder, query}: StopListProps) {
  const {t} = useTranslation('workOrder');
  const listRef = useRef<FlashListRef<string>>(null);
  const [showsEarlierStops, setShowsEarlierStops] = useState(false);
  const isSearching = query !== null;
  const isRunning = workOrder.status === 'in_progress';

  const nextStopId = useNextStopId(workOrder.id);
  const collapsedCount = useWork(state =>
    isSearching || showsEarlierStops
      ? 0
      : countCollapsibleStops(listStops(state, workOrder.id)),
  );
  const stopIds = useWork(
    useDeepEqual(state =>
      (isSearching
        ? searchStops(state, workOrder.id, query)
        : listStops(state, workOrder.id)
      )
        .slice(collapsedCount)
        .map(stop => stop.id),
    ),
  );

  const listHeader = isSearching ? null : (
    <View style={styles.header}>
      {isRunning && <LocationDeniedBanner />}
      {nextStopId && <NextStopCard stopId={nextStopId} isRunning={isRunning} />}
      {!nextStopId && stopIds.length > 0 && (
        <Banner tone="success" message={t('allClosed')} />
      )}
      {collapsedCount > 0 && (
        <Button
          variant="text"
          icon="unfold-more-horizontal"
          label={t('showEarlier', {count: collapsedCount})}
          onPress={() => setShowsEarlierStops(true)}
        />
      )}
    </View>
  );

  const emptyState = isSearching ? (
    <EmptyState
      icon="magnify"
      title={t('search.noMatches')}
      description={t('search.noMatchesHint')}
    />
  ) : (
    <EmptyState
      icon="map-marker-off-outline"
      title={t('noStops.title')}
      description={t('noStops.description')}
    />
  );

  return (
    <>
      <FlashList
        ref={listRef}
        data={stopIds}
        keyExtractor={stopId => stopId}
        renderItem={({item: stopId, index}) => (
          <CardRow isFirst={index === 0} isLast={index === stopIds.length - 1}>
            <StopRow stopId={stopId} isNext={stopId === nextStopId} />
          </CardRow>
        )}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={emptyState}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={listContentStyle}
      />
      <ScrollReset listRef={listRef} workOrderId={workOrder.id} query={query} />
    </>
  );
}

/** Closing a stop brings the next-stop card back into view. As a component, this does not re-render the list. */
function ScrollReset({
  listRef,
  workOrderId,
  query,
}: {
  listRef: RefObject<FlashListRef<string> | null>;
  workOrderId: string;
  query: string | null;
}) {
  const closedCount = useWork(
    state => listStops(state, workOrderId).filter(isStopClosed).length,
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [listRef, closedCount, query]);

  return null;
}

const styles = StyleSheet.create({
  header: {gap: spacing.md, paddingBottom: spacing.md},
});
