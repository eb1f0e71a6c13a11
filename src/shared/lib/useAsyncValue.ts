import {useEffect, useState} from 'react';

interface Settlement<Value> {
  loadValue(): Promise<Value>;
  value: Value | null;
  hasFailed: boolean;
}

/** Calls `loadValue`, which must be memoized, whenever it changes. `value` is null until it resolves. */
export function useAsyncValue<Value>(loadValue: () => Promise<Value>) {
  const [settlement, setSettlement] = useState<Settlement<Value> | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    loadValue().then(
      value => isCurrent && setSettlement({loadValue, value, hasFailed: false}),
      () =>
        isCurrent && setSettlement({loadValue, value: null, hasFailed: true}),
    );
    return () => {
      isCurrent = false;
    };
  }, [loadValue, attemptCount]);

  function retryLoad() {
    setSettlement(null);
    setAttemptCount(count => count + 1);
  }

  const current = settlement?.loadValue === loadValue ? settlement : null;
  return {
    value: current?.value ?? null,
    hasFailed: current?.hasFailed ?? false,
    retryLoad,
  };
}
