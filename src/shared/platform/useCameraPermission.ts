import {useEffect, useState} from 'react';
import {usePlatform} from './PlatformContext';

export type CameraPermission = 'undetermined' | 'granted' | 'denied';

/** Prompts once per mount, and checks again when the driver returns from system Settings. */
export function useCameraPermission(): CameraPermission {
  const {permissions, lifecycle} = usePlatform();
  const [permission, setPermission] =
    useState<CameraPermission>('undetermined');

  useEffect(() => {
    async function resolvePermission(shouldPrompt: boolean) {
      try {
        let status = await permissions.checkPermission('camera');
        if (status === 'requestable' && shouldPrompt) {
          status = await permissions.requestPermission('camera');
        }
        setPermission(status === 'granted' ? 'granted' : 'denied');
      } catch {
        setPermission('denied');
      }
    }

    resolvePermission(true);
    return lifecycle.subscribeToForeground(() => resolvePermission(false));
  }, [permissions, lifecycle]);

  return permission;
}
