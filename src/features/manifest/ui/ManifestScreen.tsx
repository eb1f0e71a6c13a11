import {FlashList} from '@shopify/flash-list';
import {StyleSheet, View} from 'react-native';
import {useFormatter} from '@/shared/format';
import {useTranslation} from '@/shared/i18n';
import {spacing} from '@/shared/theme';
import {
  Banner,
  Chip,
  ChipGroup,
  EmptyState,
  listContentStyle,
  Screen,
  SectionLabel,
  Skeleton,
} from '@/shared/ui';
import {
  filterByKind,
  useManifest,
  type ManifestItem,
} from '../model/useManifest';
import {ManifestHeader} from './ManifestHeader';
import {RejectedUploadsBanner} from './RejectedUploadsBanner';
import {WorkOrderCard} from './WorkOrderCard';

const FILTERS = ['all', 'route', 'line_haul'] as const;

export function ManifestScreen() {
  const {t} = useTranslation(['manifest', 'workOrder', 'common']);
  const {formatDay} = useFormatter();
  const {
    today,
    isOffline,
    hasSnapshot,
    workOrders,
    items,
    filter,
    setFilter,
    isRefreshing,
    refreshSnapshot,
  } = useManifest();

  function renderItem({item: {workOrder, headingDate}}: {item: ManifestItem}) {
    return (
      <View style={styles.item}>
        {headingDate && (
          <SectionLabel>
            {headingDate === today ? t('today') : formatDay(headingDate)}
          </SectionLabel>
        )}
        <WorkOrderCard workOrder={workOrder} />
      </View>
    );
  }

  function renderEmptyState() {
    const refreshAction = {
      icon: 'refresh',
      isBusy: isRefreshing,
      onPress: refreshSnapshot,
    } as const;

    if (!hasSnapshot) {
      return isOffline ? (
        <EmptyState
          icon="cloud-off-outline"
          tone="warning"
          title={t('unavailable.title')}
          description={t('unavailable.description')}
          action={{...refreshAction, label: t('common:retry')}}
        />
      ) : (
        <Skeleton />
      );
    }
    if (filter !== 'all' && workOrders.length > 0) {
      return (
        <EmptyState
          icon="filter-variant"
          title={t(`noMatches.${filter}`)}
          action={{
            label: t('noMatches.showAll'),
            onPress: () => setFilter('all'),
          }}
        />
      );
    }
    return (
      <EmptyState
        icon="clipboard-check-outline"
        title={t('empty.title')}
        description={t('empty.description')}
        action={{...refreshAction, label: t('refresh')}}
      />
    );
  }

  const listHeader = hasSnapshot ? (
    <View style={styles.item}>
      {isOffline && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          message={t('offline')}
        />
      )}
      <RejectedUploadsBanner />
      {workOrders.length > 0 && (
        <ChipGroup label={t('filterLabel')}>
          {FILTERS.map(option => (
            <Chip
              key={option}
              label={
                option === 'all' ? t('all') : t(`workOrder:kind.${option}`)
              }
              count={filterByKind(workOrders, option).length}
              isSelected={option === filter}
              onPress={() => setFilter(option)}
            />
          ))}
        </ChipGroup>
      )}
    </View>
  ) : null;

  return (
    <Screen
      isScrollable={false}
      header={<ManifestHeader today={today} workOrders={workOrders} />}>
      <FlashList
        data={items}
        keyExtractor={item => item.workOrder.id}
        renderItem={renderItem}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={renderEmptyState()}
        refreshing={isRefreshing}
        onRefresh={refreshSnapshot}
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={listContentStyle}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: {gap: spacing.md, paddingBottom: spacing.md},
});
