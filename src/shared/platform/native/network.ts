import {addEventListener, configure} from '@react-native-community/netinfo';
import {getAdapter} from 'axios';
import {openWebSocket} from '../openWebSocket';
import type {Network} from '../system';

export function createNetwork(): Network {
  // The default reachability probe contacts Google. `configure` drops existing listeners.
  configure({reachabilityShouldRun: () => false});

  return {
    // React Native's `fetch` reports no upload progress.
    httpAdapter: getAdapter('xhr'),
    openSocket: (url, listener) => openWebSocket(WebSocket, url, listener),
    subscribeToConnectivity(listener) {
      let previousLink: string | undefined;
      return addEventListener(state => {
        // `isConnected` is null while unknown. NetInfo also reports signal strength changes.
        const isConnected = state.isConnected !== false;
        const link = `${state.type}:${isConnected}`;
        if (link !== previousLink) {
          previousLink = link;
          listener(isConnected);
        }
      });
    },
  };
}
