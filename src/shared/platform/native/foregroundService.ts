import pLimit from 'p-limit';
import BackgroundService from 'react-native-background-actions';
import {requestNotifications} from 'react-native-permissions';
import type {Permissions, TrackingNotification} from '../system';
import {withTimeout} from './withTimeout';

const START_TIMEOUT_MS = 10_000;

// Android terminates an app that stops a service before it has reached the foreground.
const runSerially = pLimit(1);

/** Resolves when the headless task runs. `start` itself resolves even if Android refuses. */
function startHeadlessTask({title, description}: TrackingNotification) {
  return new Promise<void>((resolve, reject) => {
    const runUntilStopped = () => {
      resolve();
      return new Promise<void>(() => {});
    };
    BackgroundService.start(runUntilStopped, {
      taskName: 'LocationTracking',
      taskTitle: title,
      taskDesc: description,
      taskIcon: {name: 'ic_notification', type: 'drawable'},
      color: '#B8002E',
      foregroundServiceType: ['location'],
    }).catch(reject);
  });
}

/** Android only. Keeps location updates, timers and requests running in the background. */
export function startForegroundService(
  notification: TrackingNotification,
  permissions: Permissions,
): Promise<void> {
  return runSerially(async () => {
    if (BackgroundService.isRunning()) {
      return;
    }
    // From Android 14, starting a location service without the permission crashes the app.
    if ((await permissions.checkPermission('location')) !== 'granted') {
      throw new Error('The foreground service needs the location permission');
    }
    try {
      await withTimeout(
        startHeadlessTask(notification),
        START_TIMEOUT_MS,
        'Starting the foreground service',
      );
    } catch (error) {
      await BackgroundService.stop();
      throw error;
    }
    // The service runs without this permission, but its notification stays hidden until posted again.
    const {status} = await requestNotifications();
    if (status === 'granted') {
      await BackgroundService.updateNotification({
        taskTitle: notification.title,
      });
    }
  });
}

export function stopForegroundService(): Promise<void> {
  return runSerially(() => BackgroundService.stop());
}
