import {useTranslation} from '@/shared/i18n';
import {usePlatform} from '@/shared/platform/PlatformContext';
import type {Tone} from '@/shared/theme';
import {Banner} from '@/shared/ui';
import type {CaptureFailure} from '../model/usePageCapture';

const FAILURE_TONES: Record<CaptureFailure, Tone> = {
  cancelled: 'neutral',
  scannerUnavailable: 'warning',
  cameraDenied: 'warning',
  photoFailed: 'danger',
  corruptImage: 'danger',
  storageFailed: 'danger',
};

interface CaptureBannerProps {
  isCapturing: boolean;
  failure: CaptureFailure | null;
}

export function CaptureBanner({isCapturing, failure}: CaptureBannerProps) {
  const {t} = useTranslation(['paperwork', 'common']);
  const {permissions} = usePlatform();

  if (failure === null) {
    return (
      isCapturing && (
        <Banner
          tone="info"
          icon="progress-download"
          message={t('savingPages')}
        />
      )
    );
  }
  return (
    <Banner
      tone={FAILURE_TONES[failure]}
      message={t(`failure.${failure}`)}
      action={
        failure === 'cameraDenied'
          ? {
              label: t('common:openSettings'),
              onPress: permissions.openSystemSettings,
            }
          : undefined
      }
    />
  );
}
