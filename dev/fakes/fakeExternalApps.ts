import type {
  ExternalApps,
  NavigationDestination,
  Unsubscribe,
} from '@/shared/platform';
import {createEmitter} from './createEmitter';

export type ExternalAppCall =
  | {type: 'navigation'; destination: NavigationDestination}
  | {type: 'phone'; phoneNumber: string}
  | {type: 'share'; path: string; fileName: string};

export interface FakeExternalApps extends ExternalApps {
  /** Every accepted call so far, oldest first. */
  readonly calls: ExternalAppCall[];
  /** While unavailable, every call rejects. */
  setAvailable(isAvailable: boolean): void;
  subscribeToCalls(listener: (call: ExternalAppCall) => void): Unsubscribe;
}

export function createFakeExternalApps(): FakeExternalApps {
  const calls: ExternalAppCall[] = [];
  const emitter = createEmitter<ExternalAppCall>();
  let isAvailable = true;

  async function recordCall(call: ExternalAppCall) {
    if (!isAvailable) {
      throw new Error(`No installed app handles "${call.type}"`);
    }
    calls.push(call);
    emitter.emit(call);
  }

  return {
    calls,
    openNavigation: destination =>
      recordCall({type: 'navigation', destination}),
    dialPhoneNumber: phoneNumber => recordCall({type: 'phone', phoneNumber}),
    sharePdf: (path, fileName) => recordCall({type: 'share', path, fileName}),
    setAvailable(value) {
      isAvailable = value;
    },
    subscribeToCalls: emitter.subscribe,
  };
}
