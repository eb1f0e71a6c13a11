import {AxiosError, type InternalAxiosRequestConfig} from 'axios';
import type {Network} from '@/shared/platform';
import {createEmitter} from './createEmitter';

const ABNORMAL_CLOSURE_CODE = 1006;

export interface FakeNetwork extends Network {
  /** Going offline fails new requests, loses in-flight responses and drops open sockets. */
  setOnline(isOnline: boolean): void;
}

export function createFakeNetwork(
  transport: Pick<Network, 'httpAdapter' | 'openSocket'>,
): FakeNetwork {
  const connectivity = createEmitter<boolean>();
  const disconnection = createEmitter();
  let isOnline = true;

  function assertOnline(config: InternalAxiosRequestConfig) {
    if (!isOnline) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
  }

  return {
    async httpAdapter(config) {
      assertOnline(config);
      try {
        return await transport.httpAdapter(config);
      } finally {
        assertOnline(config);
      }
    },
    openSocket(url, listener) {
      if (!isOnline) {
        let isClosed = false;
        queueMicrotask(() => {
          if (!isClosed) {
            listener.onClose(ABNORMAL_CLOSURE_CODE);
          }
        });
        return {
          send() {},
          close() {
            isClosed = true;
          },
        };
      }
      const socket = transport.openSocket(url, {
        onOpen: () => listener.onOpen(),
        onMessage: text => listener.onMessage(text),
        onClose(code) {
          unsubscribe();
          listener.onClose(code);
        },
      });
      const close = () => {
        unsubscribe();
        socket.close();
      };
      const unsubscribe = disconnection.subscribe(() => {
        close();
        listener.onClose(ABNORMAL_CLOSURE_CODE);
      });
      return {send: text => socket.send(text), close};
    },
    subscribeToConnectivity: connectivity.subscribe,
    setOnline(value) {
      if (value === isOnline) {
        return;
      }
      isOnline = value;
      if (!isOnline) {
        disconnection.emit();
      }
      connectivity.emit(isOnline);
    },
  };
}
