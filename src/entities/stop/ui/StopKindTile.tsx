import {View} from 'react-native';
import type {Stop} from '@/shared/api/types';
import {useTranslation} from '@/shared/i18n';
import {Icon, IconTile, useIsLargeText} from '@/shared/ui';
import {STOP_KIND_APPEARANCE, STOP_STATUS_APPEARANCE} from './stopAppearance';

/** The pickup or delivery icon, or a lock while the stop is held. */
export function StopKindTile({stop}: {stop: Pick<Stop, 'kind' | 'status'>}) {
  const {t} = useTranslation('stop');
  const isHeld = stop.status === 'held';
  const isLargeText = useIsLargeText();
  const {icon, tone} = isHeld
    ? STOP_STATUS_APPEARANCE.held
    : STOP_KIND_APPEARANCE[stop.kind];

  return (
    <View
      accessible
      role="img"
      aria-label={isHeld ? t('locked') : t(`kind.${stop.kind}`)}>
      {isLargeText ? (
        <Icon name={icon} color={tone} />
      ) : (
        <IconTile icon={icon} tone={tone} />
      )}
    </View>
  );
}
