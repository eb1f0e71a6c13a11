import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useSync} from '@/entities/sync/model/SyncContext';
import {useFormatter} from '@/shared/format';
import {useTranslation} from '@/shared/i18n';
import {spacing} from '@/shared/theme';
import {
  Card,
  IconTile,
  ListRow,
  type StatusAppearance,
  Text,
} from '@/shared/ui';
import {useUploadCounts} from '@/entities/sync/model/useUploadCounts';
import {SyncNowButton} from './SyncNowButton';

function getAppearance(
  pendingCount: number,
  rejectedCount: number,
): StatusAppearance {
  if (rejectedCount > 0) {
    return {icon: 'cloud-alert-outline', tone: 'danger'};
  }
  return pendingCount > 0
    ? {icon: 'cloud-upload-outline', tone: 'warning'}
    : {icon: 'cloud-check-outline', tone: 'success'};
}

export function UploadsCard() {
  const {t} = useTranslation('sync');
  const navigation = useNavigation();
  const {formatTime} = useFormatter();
  const {pendingCount, rejectedCount} = useUploadCounts();
  const lastSyncText = useSync(({lastSyncTime}) =>
    lastSyncTime === null
      ? t('notSynced')
      : t('lastSync', {time: formatTime(lastSyncTime)}),
  );

  return (
    <Card style={styles.card}>
      <ListRow
        hasChevron
        leading={<IconTile {...getAppearance(pendingCount, rejectedCount)} />}
        title={t('pendingCount', {count: pendingCount})}
        subtitle={lastSyncText}
        onPress={() => navigation.navigate('SyncQueue')}>
        {rejectedCount > 0 && (
          <Text variant="detailStrong" color="danger">
            {t('rejectedCount', {count: rejectedCount})}
          </Text>
        )}
      </ListRow>
      <View style={styles.action}>
        <SyncNowButton variant="tonal" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, padding: 0},
  action: {paddingHorizontal: spacing.lg, paddingBottom: spacing.md},
});
