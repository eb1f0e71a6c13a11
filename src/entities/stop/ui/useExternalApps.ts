import type {Stop} from '@/shared/api/types';
import {useTranslation} from '@/shared/i18n';
import {usePlatform} from '@/shared/platform/PlatformContext';
import {useToast} from '@/shared/ui';

/** Hands off to the phone's maps and phone apps, and shows a message when there is none. */
export function useExternalApps() {
  const {t} = useTranslation('stop');
  const {externalApps} = usePlatform();
  const showToast = useToast();

  function navigateToStop({address, lat, lng}: Stop) {
    const coordinates = lat !== null && lng !== null ? {lat, lng} : null;
    externalApps
      .openNavigation({address, coordinates})
      .catch(() => showToast(t('navigateFailed'), 'danger'));
  }

  function callPhoneNumber(phoneNumber: string) {
    externalApps
      .dialPhoneNumber(phoneNumber)
      .catch(() => showToast(t('callFailed', {phoneNumber}), 'danger'));
  }

  return {navigateToStop, callPhoneNumber};
}
