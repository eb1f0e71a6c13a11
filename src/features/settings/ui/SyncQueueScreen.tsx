import {FlashList} from '@shopify/flash-list';
import {StyleSheet, View} from 'react-native';
import {useSync} from '@/entities/sync/model/SyncContext';
import {useTranslation} from '@/shared/i18n';
import type {ScreenProps} from '@/shared/navigation/routes';
import {spacing} from '@/shared/theme';
import {
  Banner,
  CardRow,
  EmptyState,
  Header,
  Screen,
  SectionLabel,
} from '@/shared/ui';
import {type QueueRow, useQueueRows} from '../model/useQueueRows';
import {useUploadCounts} from '@/entities/sync/model/useUploadCounts';
import {QueueItemRow} from './QueueItemRow';
import {SyncNowButton} from './SyncNowButton';

export function SyncQueueScreen({navigation}: ScreenProps<'SyncQueue'>) {
  const {t} = useTranslation('sync');
  const rows = useQueueRows();
  const {pendingCount} = useUploadCounts();
  const isOffline = useSync(status => status.isOffline);

  function renderRow({item: row}: {item: QueueRow}) {
    return row.type === 'heading' ? (
      <View style={styles.heading}>
        <SectionLabel>{t(`section.${row.id}`)}</SectionLabel>
      </View>
    ) : (
      <CardRow isFirst={row.isFirst} isLast={row.isLast}>
        <QueueItemRow item={row} />
      </CardRow>
    );
  }

  return (
    <Screen
      isScrollable={rows.length === 0}
      header={
        <Header
          title={t('title')}
          subtitle={t('pendingCount', {count: pendingCount})}
          onBack={navigation.goBack}
        />
      }
      footer={<SyncNowButton variant="primary" />}>
      {rows.length === 0 ? (
        <EmptyState
          icon="cloud-check-outline"
          tone="success"
          title={t('empty.title')}
          description={t('empty.description')}
        />
      ) : (
        <FlashList
          data={rows}
          renderItem={renderRow}
          keyExtractor={row => row.id}
          getItemType={row => row.type}
          maintainVisibleContentPosition={{disabled: true}}
          contentContainerStyle={styles.list}
          ListHeaderComponentStyle={styles.banner}
          ListHeaderComponent={
            isOffline ? (
              <Banner
                tone="warning"
                icon="cloud-off-outline"
                message={t('offline')}
              />
            ) : null
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
  banner: {paddingTop: spacing.lg},
  heading: {paddingTop: spacing.lg, paddingBottom: spacing.md},
});
