import type {Lifecycle} from '@/shared/platform';
import {createEmitter} from './createEmitter';

export interface FakeLifecycle extends Lifecycle {
  enterForeground(): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const foreground = createEmitter();
  return {
    subscribeToForeground: foreground.subscribe,
    enterForeground: () => foreground.emit(),
  };
}
