import {useWork} from '@/entities/work/model/WorkContext';
import type {Stop} from '@/shared/api/types';
import {useTranslation} from '@/shared/i18n';
import {Button, type ButtonProps} from '@/shared/ui';
import {useExternalApps} from './useExternalApps';

export function NavigateButton({
  stop,
  style,
}: {stop: Stop} & Pick<ButtonProps, 'style'>) {
  const {t} = useTranslation('stop');
  const {navigateToStop} = useExternalApps();

  return (
    <Button
      variant="tonal"
      icon="near-me"
      label={t('navigate')}
      style={style}
      onPress={() => navigateToStop(stop)}
    />
  );
}

export function CallButton({phoneNumber}: {phoneNumber: string}) {
  const {t} = useTranslation('stop');
  const {callPhoneNumber} = useExternalApps();

  return (
    <Button
      variant="tonal"
      icon="phone"
      label={t('call')}
      onPress={() => callPhoneNumber(phoneNumber)}
    />
  );
}

/** Renders nothing when the organization has no dispatch phone. */
export function CallDispatchButton() {
  const {t} = useTranslation('stop');
  const {callPhoneNumber} = useExternalApps();
  const phoneNumber = useWork(state => state.organization.dispatch_phone);

  return phoneNumber ? (
    <Button
      variant="tonal"
      icon="phone"
      label={t('callDispatch')}
      onPress={() => callPhoneNumber(phoneNumber)}
    />
  ) : null;
}
