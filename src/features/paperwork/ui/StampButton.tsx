import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {useTranslation} from '@/shared/i18n';
import {usePlatform} from '@/shared/platform/PlatformContext';
import {Button} from '@/shared/ui';

const DOUBLE_TAP_INTERVAL_MS = 300;

interface StampButtonProps {
  isStamping: boolean;
  onPress(): void;
}

/** Stamp is final and appears where Done was, so it ignores the second tap of a double tap on Done. */
export function StampButton({isStamping, onPress}: StampButtonProps) {
  const {t} = useTranslation('paperwork');
  const {clock} = usePlatform();
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(
    () => clock.startTimer(() => setIsEnabled(true), DOUBLE_TAP_INTERVAL_MS),
    [clock],
  );

  return (
    <View pointerEvents={isEnabled ? 'auto' : 'none'}>
      <Button
        icon="stamper"
        label={t('placement.stamp')}
        isBusy={isStamping}
        onPress={onPress}
      />
    </View>
  );
}
