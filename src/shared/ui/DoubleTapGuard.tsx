import {type PropsWithChildren, useEffect, useState} from 'react';
import {View} from 'react-native';
import {usePlatform} from '@/shared/platform/PlatformContext';

const DOUBLE_TAP_INTERVAL_MS = 300;

/** For a consequential button that appears where another one was: it ignores the second tap of a double tap. */
export function DoubleTapGuard({children}: PropsWithChildren) {
  const {clock} = usePlatform();
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(
    () => clock.startTimer(() => setIsEnabled(true), DOUBLE_TAP_INTERVAL_MS),
    [clock],
  );

  return <View pointerEvents={isEnabled ? 'auto' : 'none'}>{children}</View>;
}
