import {Platform} from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  type Permission,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';
import type {PermissionName, Permissions, PermissionStatus} from '../system';

function getSystemPermissions(name: PermissionName): Permission[] {
  const {ANDROID, IOS} = PERMISSIONS;
  if (Platform.OS === 'ios') {
    return [name === 'camera' ? IOS.CAMERA : IOS.LOCATION_WHEN_IN_USE];
  }
  // Android requires both location permissions in one request, and may grant only the coarse one.
  return name === 'camera'
    ? [ANDROID.CAMERA]
    : [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION];
}

function combineStatuses(
  statusByPermission: Record<string, SystemStatus>,
): PermissionStatus {
  const statuses = Object.values(statusByPermission);
  if (statuses.includes('granted')) {
    return 'granted';
  }
  return statuses.includes('denied') ? 'requestable' : 'blocked';
}

export function createPermissions(): Permissions {
  // On Android, only a request reveals that a permission is blocked; a check reports `denied`.
  const lastRequestStatuses = new Map<PermissionName, PermissionStatus>();

  return {
    async checkPermission(name) {
      const status = combineStatuses(
        await checkMultiple(getSystemPermissions(name)),
      );
      return status === 'requestable' &&
        lastRequestStatuses.get(name) === 'blocked'
        ? 'blocked'
        : status;
    },
    async requestPermission(name) {
      const status = combineStatuses(
        await requestMultiple(getSystemPermissions(name)),
      );
      lastRequestStatuses.set(name, status);
      return status;
    },
    openSystemSettings() {
      // The driver may select "Ask every time", which makes a permission requestable again.
      lastRequestStatuses.clear();
      return openSettings('application');
    },
  };
}
