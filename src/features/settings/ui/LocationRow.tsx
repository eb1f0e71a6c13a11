import {
  useLocation,
  useLocationTracker,
} from '@/entities/location/model/LocationContext';
import {useFormatter} from '@/shared/format';
import {useTranslation} from '@/shared/i18n';
import {usePlatform} from '@/shared/platform/PlatformContext';
import {IconTile, ListRow} from '@/shared/ui';

export function LocationRow() {
  const {t} = useTranslation('settings', {keyPrefix: 'location'});
  const {formatTime} = useFormatter();
  const {permissions} = usePlatform();
  const tracker = useLocationTracker();
  const permission = useLocation(status => status.permission);
  const isSharing = useLocation(status => status.isSharing);
  const lastPingTime = useLocation(status => status.lastPingTime);

  if (permission !== 'granted') {
    return (
      <ListRow
        hasChevron
        leading={<IconTile icon="crosshairs-off" tone="warning" />}
        title={t('title')}
        subtitle={t(permission)}
        onPress={
          permission === 'blocked'
            ? permissions.openSystemSettings
            : tracker.requestPermission
        }
      />
    );
  }
  const sharingText =
    lastPingTime === null
      ? t('sharing')
      : t('sharedAt', {time: formatTime(lastPingTime)});
  return (
    <ListRow
      leading={
        <IconTile
          icon="crosshairs-gps"
          tone={isSharing ? 'success' : 'accent'}
        />
      }
      title={t('title')}
      subtitle={isSharing ? sharingText : t('idle')}
    />
  );
}
