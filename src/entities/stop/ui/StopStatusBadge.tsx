import {useTranslation} from '@/shared/i18n';
import {StatusBadge} from '@/shared/ui';
import {
  STOP_STATUS_APPEARANCE,
  type DisplayedStopStatus,
} from './stopAppearance';

export function StopStatusBadge({status}: {status: DisplayedStopStatus}) {
  const {t} = useTranslation('stop');

  return (
    <StatusBadge
      {...STOP_STATUS_APPEARANCE[status]}
      label={t(`status.${status}`)}
    />
  );
}
