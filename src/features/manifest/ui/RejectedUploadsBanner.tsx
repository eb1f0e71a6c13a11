import {useNavigation} from '@react-navigation/native';
import {useStore} from 'zustand';
import {isRejected} from '@/entities/outbox/model/outboxEntry';
import {findSubject} from '@/entities/work/model/findSubject';
import {useWorkStore} from '@/entities/work/model/WorkContext';
import {useTranslation} from '@/shared/i18n';
import {Banner} from '@/shared/ui';

/** A rejected item no longer shows in the manifest, so the driver is told where it went. Settings also lists those of earlier work. */
export function RejectedUploadsBanner() {
  const {t} = useTranslation('manifest');
  const navigation = useNavigation();
  const rejectedCount = useStore(
    useWorkStore().store,
    ({entries, work}) =>
      entries.filter(
        entry => isRejected(entry) && findSubject(work, entry.item),
      ).length,
  );

  return rejectedCount > 0 ? (
    <Banner
      tone="danger"
      message={t('rejected', {count: rejectedCount})}
      action={{
        label: t('review'),
        onPress: () => navigation.navigate('SyncQueue'),
      }}
    />
  ) : null;
}
