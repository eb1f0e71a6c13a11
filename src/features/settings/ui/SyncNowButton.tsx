import {useState} from 'react';
import {useSyncEngine} from '@/entities/sync/model/SyncContext';
import {useTranslation} from '@/shared/i18n';
import {Button, type ButtonProps, useToast} from '@/shared/ui';

export function SyncNowButton({variant}: Pick<ButtonProps, 'variant'>) {
  const {t} = useTranslation('sync');
  const syncEngine = useSyncEngine();
  const showToast = useToast();
  const [isSyncing, setIsSyncing] = useState(false);

  async function startSync() {
    setIsSyncing(true);
    await syncEngine.syncNow();
    setIsSyncing(false);
    if (syncEngine.statusStore.getState().isOffline) {
      showToast(t('offline'), 'warning');
    }
  }

  return (
    <Button
      variant={variant}
      icon="sync"
      label={t('syncNow')}
      isBusy={isSyncing}
      onPress={startSync}
    />
  );
}
