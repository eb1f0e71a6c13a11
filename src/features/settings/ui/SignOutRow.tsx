import {useState} from 'react';
import {useSessionManager} from '@/entities/session/model/SessionContext';
import {hasRunInProgress} from '@/entities/work/model/selectors';
import {useWork} from '@/entities/work/model/WorkContext';
import {useTranslation} from '@/shared/i18n';
import {Banner, ConfirmSheet, IconTile, ListRow} from '@/shared/ui';
import {useUploadCounts} from '@/entities/sync/model/useUploadCounts';

function SignOutWarnings() {
  const {t} = useTranslation('settings', {keyPrefix: 'signOut'});
  const {pendingCount} = useUploadCounts();
  const isRunning = useWork(hasRunInProgress);

  return (
    <>
      {pendingCount > 0 && (
        <Banner
          tone="warning"
          icon="cloud-upload-outline"
          message={t('pending', {count: pendingCount})}
        />
      )}
      {isRunning && (
        <Banner
          tone="warning"
          icon="timer-outline"
          message={t('runInProgress')}
        />
      )}
    </>
  );
}

export function SignOutRow() {
  const {t} = useTranslation('settings', {keyPrefix: 'signOut'});
  const sessionManager = useSessionManager();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        leading={<IconTile icon="logout" tone="danger" />}
        title={t('action')}
        titleColor="danger"
        onPress={() => setIsOpen(true)}
      />
      <ConfirmSheet
        isOpen={isOpen}
        icon="logout"
        tone="danger"
        title={t('title')}
        description={t('description')}
        confirmLabel={t('action')}
        onConfirm={sessionManager.signOut}
        onClose={() => setIsOpen(false)}>
        <SignOutWarnings />
      </ConfirmSheet>
    </>
  );
}
