import {FlashList} from '@shopify/flash-list';
import {StyleSheet, View} from 'react-native';
import {useSync} from '@/entities/sync/model/SyncContext';
import {useSnapshotRefresh} from '@/entities/sync/model/useSnapshotRefresh';
import {useWork} from '@/entities/work/model/WorkContext';
import {useTranslation} from '@/shared/i18n';
import {useToday} from '@/shared/lib/useToday';
import {spacing} from '@/shared/theme';
import {
  Banner,
  EmptyState,
  Header,
  listContentStyle,
  Screen,
  SectionLabel,
  Skeleton,
} from '@/shared/ui';
import {listPackingItems, type PackingItem} from '../model/listPackingItems';
import {PackingOrderCard} from './PackingOrderCard';

export function PackingOrdersScreen() {
  const {t} = useTranslation(['packing', 'manifest']);
  const isOffline = useSync(sync => sync.isOffline);
  const hasSnapshot = useWork(state => state.hasSnapshot);
  const orders = useWork(state => state.packingOrders);
  const items = listPackingItems(orders.values(), useToday());
  const openCount = items.filter(
    ({order}) => order.status !== 'completed',
  ).length;
  const {isRefreshing, refreshSnapshot} = useSnapshotRefresh();

  function renderItem({item}: {item: PackingItem}) {
    return (
      <View style={styles.item}>
        {item.isFirstOfStatus && (
          <SectionLabel>{t(`status.${item.order.status}`)}</SectionLabel>
        )}
        <PackingOrderCard order={item.order} />
      </View>
    );
  }

  function renderEmptyState() {
    if (!hasSnapshot && !isOffline) {
      return <Skeleton />;
    }
    const cause = hasSnapshot ? 'empty' : 'unavailable';
    return (
      <EmptyState
        icon={hasSnapshot ? 'package-variant-closed' : 'cloud-off-outline'}
        tone={hasSnapshot ? 'accent' : 'warning'}
        title={t(`${cause}.title`)}
        description={t(`${cause}.description`)}
        action={{
          icon: 'refresh',
          label: t('manifest:refresh'),
          isBusy: isRefreshing,
          onPress: refreshSnapshot,
        }}
      />
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          title={t('title')}
          subtitle={
            items.length > 0 ? t('openCount', {count: openCount}) : undefined
          }
        />
      }>
      <FlashList
        data={items}
        keyExtractor={item => item.order.id}
        renderItem={renderItem}
        ListHeaderComponent={
          hasSnapshot && isOffline ? (
            <View style={styles.item}>
              <Banner
                tone="warning"
                icon="cloud-off-outline"
                message={t('offline')}
              />
            </View>
          ) : null
        }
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
