import {
  useLocation,
  useLocationTracker,
} from '@/entities/location/model/LocationContext';
import {useTranslation} from '@/shared/i18n';
import {usePlatform} from '@/shared/platform/PlatformContext';
import {Banner} from '@/shared/ui';

/** Renders nothing with the location permission. */
export function LocationDeniedBanner() {
  const {t} = useTranslation(['workOrder', 'common']);
  const {permissions} = usePlatform();
  const locationTracker = useLocationTracker();
  const permission = useLocation(location => location.permission);

  if (permission === 'granted') {
    return null;
  }
  const action =
    permission === 'blocked'
      ? {
          label: t('common:openSettings'),
          onPress: () => permissions.openSystemSettings(),
        }
      : {
          label: t('allowLocation'),
          onPress: () => locationTracker.requestPermission(),
        };

  return (
    <Banner
      tone="warning"
      icon="crosshairs-off"
      message={t('locationDenied')}
      action={action}
    />
  );
}
