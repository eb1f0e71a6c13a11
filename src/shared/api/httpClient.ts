import axios, {type AxiosRequestConfig, type AxiosResponse} from 'axios';
import type {CorePlatform} from '@/shared/platform';
import {ApiError, UnreachableError} from './errors';
import type {ErrorBody} from './types';

/** Counts from the last transferred byte, so a slow upload that progresses never times out. */
const INACTIVITY_TIMEOUT_MS = 30_000;

export interface ApiRequest<Body> extends AxiosRequestConfig {
  url: string;
  /** Tells the server's success response from any other one. `response.data` is unchecked. */
  isRecognized(response: AxiosResponse<Partial<Body> | undefined>): boolean;
}

export type SendRequest = <Body>(
  request: ApiRequest<Body>,
) => Promise<AxiosResponse<Body>>;

// Hermes has it, but React Native's types do not declare it.
declare const TextDecoder: new () => {decode(bytes: ArrayBuffer): string};

/** Returns null for a body that is not the server's. A download's error arrives as bytes. */
function parseErrorBody({config, data}: AxiosResponse): ErrorBody | null {
  try {
    const body =
      config.responseType === 'arraybuffer'
        ? JSON.parse(new TextDecoder().decode(data))
        : data;
    return typeof body.error_code === 'string' &&
      typeof body.message === 'string'
      ? body
      : null;
  } catch {
    return null;
  }
}

/** The returned function rejects with an `ApiError` or an `UnreachableError`. */
export function createHttpClient({
  serverUrl,
  network,
  clock,
}: Pick<CorePlatform, 'serverUrl' | 'network' | 'clock'>): SendRequest {
  const client = axios.create({
    baseURL: serverUrl,
    adapter: network.httpAdapter,
    validateStatus: null,
  });

  async function fetchResponse(
    config: AxiosRequestConfig,
  ): Promise<AxiosResponse> {
    const controller = new AbortController();
    const startTimeout = () =>
      clock.startTimer(() => controller.abort(), INACTIVITY_TIMEOUT_MS);
    let cancelTimeout = startTimeout();
    const restartTimeout = () => {
      cancelTimeout();
      cancelTimeout = startTimeout();
    };
    try {
      return await client.request({
        ...config,
        signal: controller.signal,
        onUploadProgress: restartTimeout,
        onDownloadProgress: restartTimeout,
      });
    } catch (error) {
      const reason = controller.signal.aborted
        ? `no progress for ${INACTIVITY_TIMEOUT_MS} ms`
        : String(error);
      throw new UnreachableError(`Request to ${config.url} failed: ${reason}`);
    } finally {
      cancelTimeout();
    }
  }

  return async ({isRecognized, ...config}) => {
    const response = await fetchResponse(config);
    if (response.status < 400 && isRecognized(response)) {
      return response;
    }
    const errorBody = response.status >= 400 && parseErrorBody(response);
    if (errorBody) {
      throw new ApiError(response.status, errorBody);
    }
    throw new UnreachableError(
      `Request to ${config.url} got an unrecognized response with status ${response.status}`,
    );
  };
}
