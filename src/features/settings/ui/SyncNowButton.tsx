import {useState} from 'react';
import {usePdfWorker} from '@/entities/paperwork/model/PdfWorkerContext';
import {useSyncEngine} from '@/entities/sync/model/SyncContext';
import {useTranslation} from '@/shared/i18n';
import {Button, type ButtonProps, useToast} from '@/shared/ui';

export function SyncNowButton({variant}: Pick<ButtonProps, 'variant'>) {
  const {t} = useTranslation('sync');
  const syncEngine = useSyncEngine();
  const pdfWorker = usePdfWorker();
  const showToast = useToast();
  const [isSyncing, setIsSyncing] = useState(false);

  async function startSync() {
    setIsSyncing(true);
    await Promise.all([pdfWorker.retryNow(), syncEngine.syncNow()]);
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
