import {useState} from 'react';
import {usePlatform} from '@/shared/platform/PlatformContext';

const VIBRATIONS = {
  accepted: 'success',
  duplicate: 'warning',
  unknown: 'error',
  undone: 'selection',
} as const;

export interface ScanFeedback {
  result: keyof typeof VIBRATIONS;
  /** The part of `message` that is a barcode. */
  code: string;
  message: string;
  action?: {label: string; onPress(): void};
}

/** `sequence` differs for each read, so that equal messages are announced again. */
export type SequencedScanFeedback = ScanFeedback & {sequence: number};

export function useScanFeedback() {
  const {haptics} = usePlatform();
  const [feedback, setFeedback] = useState<SequencedScanFeedback | null>(null);

  function showFeedback(nextFeedback: ScanFeedback) {
    haptics.vibrate(VIBRATIONS[nextFeedback.result]);
    setFeedback(previous => ({
      ...nextFeedback,
      sequence: (previous?.sequence ?? 0) + 1,
    }));
  }

  return {feedback, showFeedback};
}
