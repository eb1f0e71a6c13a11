import {useEffect, useRef, useState} from 'react';
import {usePlatform} from '@/shared/platform/PlatformContext';
import {createReadFilter} from '../model/createReadFilter';

/** Time without a camera does not count as a label's absence: the carton may still be in view when the camera returns. */
export function useReadFilter(
  isCameraHidden: boolean,
): (rawCode: string) => boolean {
  const {clock} = usePlatform();
  const [isNewRead] = useState(createReadFilter);
  const hiddenDurationMs = useRef(0);

  useEffect(() => {
    if (!isCameraHidden) {
      return;
    }
    const hiddenAtMs = clock.getTime().getTime();
    return () => {
      hiddenDurationMs.current += clock.getTime().getTime() - hiddenAtMs;
    };
  }, [clock, isCameraHidden]);

  return rawCode =>
    isNewRead(rawCode, clock.getTime().getTime() - hiddenDurationMs.current);
}
