import {useRef, useState} from 'react';

/** `runTask` ignores calls while an earlier task runs, so a double tap starts one. */
export function useSingleFlight() {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runTask(task: () => Promise<void>) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await task();
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return {runTask, isRunning};
}
