import {useTranslation} from '@/shared/i18n';
import {usePlatform} from '@/shared/platform/PlatformContext';
import type {Tone} from '@/shared/theme';
import {Banner} from '@/shared/ui';
import type {CaptureProblem} from '../model/usePageCapture';

const PROBLEM_TONES: Record<CaptureProblem, Tone> = {
  cancelled: 'neutral',
  scannerUnavailable: 'warning',
  cameraDenied: 'warning',
  photoFailed: 'danger',
  corruptImage: 'danger',
  storageFailed: 'danger',
};

interface CaptureBannerProps {
  isCapturing: boolean;
  problem: CaptureProblem | null;
}

export function CaptureBanner({isCapturing, problem}: CaptureBannerProps) {
  const {t} = useTranslation(['paperwork', 'common']);
  const {permissions} = usePlatform();

  if (problem === null) {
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
      tone={PROBLEM_TONES[problem]}
      message={t(`problem.${problem}`)}
      action={
        problem === 'cameraDenied'
          ? {
              label: t('common:openSettings'),
              onPress: permissions.openSystemSettings,
            }
          : undefined
      }
    />
  );
}
