import type {
  PermissionName,
  Permissions,
  PermissionStatus,
  Unsubscribe,
} from '@/shared/platform';
import {createEmitter} from './createEmitter';

export interface FakePermissions extends Permissions {
  setStatus(name: PermissionName, status: PermissionStatus): void;
  /** Sets the status that a prompt for a `requestable` permission ends in. */
  setPromptResult(status: PermissionStatus): void;
  subscribeToPrompts(
    listener: (prompt: {
      name: PermissionName;
      status: PermissionStatus;
    }) => void,
  ): Unsubscribe;
}

/** Both permissions start as granted. */
export function createFakePermissions(): FakePermissions {
  const statuses: Record<PermissionName, PermissionStatus> = {
    camera: 'granted',
    location: 'granted',
  };
  const prompts = createEmitter<{
    name: PermissionName;
    status: PermissionStatus;
  }>();
  let promptResult: PermissionStatus = 'granted';

  return {
    checkPermission: async name => statuses[name],
    async requestPermission(name) {
      if (statuses[name] === 'requestable') {
        statuses[name] = promptResult;
        prompts.emit({name, status: promptResult});
      }
      return statuses[name];
    },
    openSystemSettings: async () => {},
    setStatus(name, status) {
      statuses[name] = status;
    },
    setPromptResult(status) {
      promptResult = status;
    },
    subscribeToPrompts: prompts.subscribe,
  };
}
