import {setTimeout as delay} from 'node:timers/promises';

const POLL_INTERVAL_MS = 2;

export async function waitUntil(
  isDone: () => boolean | Promise<boolean>,
  timeoutMs = 30_000,
): Promise<void> {
  const deadlineMs = Date.now() + timeoutMs;
  while (!(await isDone())) {
    if (Date.now() > deadlineMs) {
      throw new Error(
        `Condition is still false after ${timeoutMs} ms: ${isDone}`,
      );
    }
    await delay(POLL_INTERVAL_MS);
  }
}
