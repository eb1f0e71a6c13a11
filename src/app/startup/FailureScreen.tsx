import {useTranslation} from '@/shared/i18n';
import {Button, EmptyState, Header, Screen} from '@/shared/ui';

interface FailureScreenProps {
  titleKey: 'startupTitle' | 'crashTitle';
  onRetry(): void;
}

export function FailureScreen({titleKey, onRetry}: FailureScreenProps) {
  const {t} = useTranslation();

  return (
    <Screen
      header={<Header title={t('appName')} />}
      footer={<Button label={t('retry')} onPress={onRetry} />}>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t(`failure.${titleKey}`)}
        description={t('failure.description')}
      />
    </Screen>
  );
}
