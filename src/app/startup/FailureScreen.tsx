import {useTranslation} from '@/shared/i18n';
import {Button, EmptyState, Header, Screen} from '@/shared/ui';

interface FailureScreenProps {
  titleKey: 'startupTitle' | 'crashTitle';
  onRetry(): void;
  onSignInAgain?(): void;
}

export function FailureScreen({
  titleKey,
  onRetry,
  onSignInAgain,
}: FailureScreenProps) {
  const {t} = useTranslation();

  return (
    <Screen
      header={<Header title={t('appName')} />}
      footer={
        <>
          <Button label={t('retry')} onPress={onRetry} />
          {onSignInAgain && (
            <Button
              variant="text"
              label={t('failure.signInAgain')}
              onPress={onSignInAgain}
            />
          )}
        </>
      }>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t(`failure.${titleKey}`)}
        description={t('failure.description')}
      />
    </Screen>
  );
}
