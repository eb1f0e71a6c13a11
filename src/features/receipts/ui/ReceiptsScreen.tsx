import {useNavigation} from '@react-navigation/native';
import {FlashList, type ListRenderItemInfo} from '@shopify/flash-list';
import {StyleSheet, View} from 'react-native';
import {useSync} from '@/entities/sync/model/SyncContext';
import {useWork} from '@/entities/work/model/WorkContext';
import {joinDetails, useFormatter} from '@/shared/format';
import {useTranslation} from '@/shared/i18n';
import {useToday} from '@/shared/lib/useToday';
import {spacing} from '@/shared/theme';
import {EmptyState, Header, Screen, SectionLabel, Skeleton} from '@/shared/ui';
import type {ReceiptListItem} from '../model/receiptList';
import {useReceiptList} from '../model/useReceiptList';
import {ReceiptRow} from './ReceiptRow';

export function ReceiptsScreen() {
  const {t} = useTranslation(['receipts', 'common']);
  const {formatDay} = useFormatter();
  const navigation = useNavigation();
  const today = useToday();
  const items = useReceiptList(today);
  const hasSnapshot = useWork(state => state.hasSnapshot);
  const isLoading = useSync(status => !hasSnapshot && !status.isOffline);
  const receiptCount = items.filter(item => item.type === 'receipt').length;
  const header = (
    <Header
      title={t('common:tabs.Receipts')}
      subtitle={joinDetails(
        formatDay(today),
        receiptCount > 0 && t('receiptCount', {count: receiptCount}),
      )}
    />
  );

  if (receiptCount === 0) {
    return (
      <Screen header={header}>
        {isLoading ? (
          <Skeleton />
        ) : (
          <EmptyState
            icon="receipt-text-outline"
            title={t('emptyTitle')}
            description={t('emptyDescription')}
            action={{
              label: t('openManifest'),
              onPress: () => navigation.navigate('Tabs', {screen: 'Manifest'}),
            }}
          />
        )}
      </Screen>
    );
  }

  const renderItem = ({item}: ListRenderItemInfo<ReceiptListItem>) =>
    item.type === 'section' ? (
      <View style={styles.section}>
        <SectionLabel>
          {item.workOrderNumber ?? t('packingOrders')}
        </SectionLabel>
      </View>
    ) : (
      <ReceiptRow
        receipt={item.receipt}
        isFirst={item.isFirst}
        isLast={item.isLast}
      />
    );

  return (
    <Screen isScrollable={false} header={header}>
      <FlashList
        data={items}
        keyExtractor={item => item.key}
        getItemType={item => item.type}
        renderItem={renderItem}
        // New receipts are inserted at the top, and must not be scrolled out of view.
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
  section: {paddingTop: spacing.lg, paddingBottom: spacing.md},
});
