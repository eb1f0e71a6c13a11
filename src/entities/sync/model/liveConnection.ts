import type {ClientMessage, ServerMessage} from '@/shared/api/types';
import type {CorePlatform, Socket, Unsubscribe} from '@/shared/platform';

const HEARTBEAT_INTERVAL_MS = 25_000;
const RESPONSE_TIMEOUT_MS = 10_000;
const FIRST_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

export type ManifestChange = Extract<ServerMessage, {type: 'manifest:changed'}>;

interface LiveConnectionOptions extends Pick<
  CorePlatform,
  'serverUrl' | 'network' | 'clock'
> {
  getAccessToken(): string;
  onReady(): void;
  onChange(change: ManifestChange): void;
  /** `wasReady` is false for a failed connection attempt. */
  onDisconnect(wasReady: boolean): void;
}

function parseMessage(text: string): ServerMessage | null {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Keeps one authenticated socket open. React Native detects no half-open connection, so a heartbeat does. */
export function createLiveConnection(options: LiveConnectionOptions) {
  const {serverUrl, network, clock} = options;
  let socket: Socket | null = null;
  let cancelTimer: Unsubscribe | null = null;
  let isReady = false;
  let failureCount = 0;

  function replaceTimer(callback: () => void, delayMs: number) {
    cancelTimer?.();
    cancelTimer = clock.startTimer(callback, delayMs);
  }

  function sendMessage(message: ClientMessage) {
    socket?.send(JSON.stringify(message));
    replaceTimer(handleDisconnect, RESPONSE_TIMEOUT_MS);
  }

  function scheduleHeartbeat() {
    replaceTimer(() => sendMessage({type: 'ping'}), HEARTBEAT_INTERVAL_MS);
  }

  function handleMessage(text: string) {
    const message = parseMessage(text);
    if (message?.type === 'ready') {
      isReady = true;
      failureCount = 0;
      scheduleHeartbeat();
      options.onReady();
    } else if (message?.type === 'pong') {
      scheduleHeartbeat();
    } else if (message?.type === 'manifest:changed') {
      options.onChange(message);
    }
  }

  function disconnect() {
    cancelTimer?.();
    socket?.close();
    socket = null;
    isReady = false;
  }

  function handleDisconnect() {
    const wasReady = isReady;
    disconnect();
    const delayMs = Math.min(
      FIRST_RECONNECT_DELAY_MS * 2 ** failureCount,
      MAX_RECONNECT_DELAY_MS,
    );
    failureCount += 1;
    // The jitter spreads a fleet's reconnects after a server restart.
    replaceTimer(connect, delayMs * (0.5 + Math.random() / 2));
    options.onDisconnect(wasReady);
  }

  /** Does nothing while a socket is open or opening. */
  function connect() {
    if (socket) {
      return;
    }
    replaceTimer(handleDisconnect, RESPONSE_TIMEOUT_MS);
    socket = network.openSocket(`${serverUrl.replace(/^http/, 'ws')}/ws`, {
      onOpen: () =>
        sendMessage({
          type: 'authenticate',
          access_token: options.getAccessToken(),
        }),
      onMessage: handleMessage,
      onClose: handleDisconnect,
    });
  }

  return {connect, disconnect, isReady: () => isReady};
}
