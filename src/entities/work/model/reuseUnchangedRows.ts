import {dequal} from 'dequal';
import type {WorkState} from './workState';

function reuseEqualEntries(
  previous: ReadonlyMap<string, unknown>,
  next: ReadonlyMap<string, unknown>,
) {
  let isChanged = previous.size !== next.size;
  const entries = new Map<string, unknown>();
  next.forEach((value, key) => {
    const previousValue = previous.get(key);
    const isEqual = dequal(previousValue, value);
    isChanged ||= !isEqual;
    entries.set(key, isEqual ? previousValue : value);
  });
  return isChanged ? entries : previous;
}

function reuseEqualValue(previous: unknown, next: unknown) {
  if (previous !== next && previous instanceof Map && next instanceof Map) {
    return reuseEqualEntries(previous, next);
  }
  return dequal(previous, next) ? previous : next;
}

/** Returns `next` built from the objects of `previous` wherever they are equal, so that only changed rows render again. */
export function reuseUnchangedRows(
  previous: WorkState,
  next: WorkState,
): WorkState {
  const keys = Object.keys(next) as (keyof WorkState)[];
  return {
    ...next,
    ...Object.fromEntries(
      keys.map(key => [key, reuseEqualValue(previous[key], next[key])]),
    ),
  };
}
