import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {useToast} from '@/shared/ui';

/**
 * Shows `message` and calls `leaveScreen` once `isRemoved`. It waits for focus,
 * so that a signature or photo in progress on a screen above is saved first.
 */
export function useRemovalNotice(
  isRemoved: boolean,
  message: string,
  leaveScreen: () => void,
): void {
  const showToast = useToast();
  const isFocused = useIsFocused();
  const notifyAndLeave = useEffectEvent(() => {
    showToast(message, 'warning');
    leaveScreen();
  });

  useEffect(() => {
    if (isRemoved && isFocused) {
      notifyAndLeave();
    }
  }, [isRemoved, isFocused]);
}
