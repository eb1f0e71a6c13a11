import {setTimeout as delay} from 'node:timers/promises';
import type {
  AxiosAdapter,
  AxiosResponse,
  InternalAxiosRequestConfig,
} from 'axios';
import type {Network} from '@/shared/platform';
import type {Random} from './random';

const FAULT_PROBABILITY = 0.25;
const MAX_DUPLICATE_DELAY_MS = 300;

export interface FaultInjector {
  random: Random;
  isEnabled: boolean;
  countFault(name: string): void;
  /** Duplicates that are still in flight. */
  delayedRequests: Promise<unknown>[];
}

function buildResponse(
  config: InternalAxiosRequestConfig,
  status: number,
  data: unknown,
): AxiosResponse {
  return {config, status, data, statusText: '', headers: {}};
}

function createFaults(
  send: AxiosAdapter,
  injector: FaultInjector,
): Record<string, AxiosAdapter> {
  return {
    lostRequest: () => Promise.reject(new Error('Injected: request lost')),
    async lostResponse(config) {
      await send(config);
      throw new Error('Injected: response lost');
    },
    // The copy may arrive during the original or after later requests.
    duplicate(config) {
      const copy = delay(
        injector.random.nextInteger(0, MAX_DUPLICATE_DELAY_MS),
      ).then(() =>
        send({
          ...config,
          signal: undefined,
          onUploadProgress: undefined,
          onDownloadProgress: undefined,
        }),
      );
      injector.delayedRequests.push(copy.catch(() => undefined));
      return send(config);
    },
    unauthorized: async config =>
      buildResponse(config, 401, {
        error_code: 'invalid_token',
        message: 'Injected',
      }),
    serverError: async config =>
      buildResponse(config, 503, {
        error_code: 'database_unavailable',
        message: 'Injected',
      }),
    captivePortal: async config =>
      buildResponse(config, 200, '<html>Accept the terms</html>'),
  };
}

export function injectNetworkFaults(
  network: Network,
  injector: FaultInjector,
): Network {
  const faults = Object.entries(createFaults(network.httpAdapter, injector));

  return {
    ...network,
    httpAdapter(config) {
      const fault =
        injector.isEnabled &&
        injector.random.nextBoolean(FAULT_PROBABILITY) &&
        injector.random.pickItem(faults);
      if (!fault) {
        return network.httpAdapter(config);
      }
      const [name, sendWithFault] = fault;
      injector.countFault(name);
      return sendWithFault(config);
    },
  };
}
