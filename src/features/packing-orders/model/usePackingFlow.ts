import {useState} from 'react';
import {
  completePackingOrder,
  finishReceiving,
  isReceiving,
} from '@/entities/packing-order/model/orderActions';
import {useCommit} from '@/entities/work/model/useCommit';
import type {PackingOrder} from '@/shared/api/types';
import {useBackHandler} from '@/shared/navigation/useBackHandler';
import {usePlatform} from '@/shared/platform/PlatformContext';
import {usePackingLines} from './usePackingLines';

export const PACKING_STEPS = ['receive', 'pack', 'complete'] as const;
type PackingStep = (typeof PACKING_STEPS)[number];

export function usePackingFlow(order: PackingOrder) {
  const commit = useCommit();
  const {haptics} = usePlatform();
  const quantities = usePackingLines(order.id);
  const [step, setStep] = useState<PackingStep>(
    isReceiving(order) ? 'receive' : 'pack',
  );
  const [enteredReason, setEnteredReason] = useState<string | null>(null);
  const shortPackReason = quantities.unpackedCount > 0 ? enteredReason : null;

  // Dispatch can raise a quantity while the driver is on the last step.
  if (
    step === 'complete' &&
    quantities.unpackedCount > 0 &&
    enteredReason === null
  ) {
    setStep('pack');
  }

  async function startPacking() {
    if (await commit(finishReceiving(order.id))) {
      setStep('pack');
    }
  }

  function openCompletion(reason: string | null) {
    setEnteredReason(reason);
    setStep('complete');
  }

  async function confirmCompletion() {
    const result = await commit(
      completePackingOrder(order.id, shortPackReason),
    );
    if (result?.errorCode === null) {
      haptics.vibrate('success');
    }
  }

  useBackHandler(step !== 'receive', () =>
    setStep(step === 'complete' ? 'pack' : 'receive'),
  );

  const stepIndex = PACKING_STEPS.indexOf(step);
  return {
    ...quantities,
    step,
    stepIndex,
    reachedIndex: Math.max(stepIndex, isReceiving(order) ? 0 : 1),
    shortPackReason,
    openStepAt: (index: number) => setStep(PACKING_STEPS[index] ?? step),
    startPacking,
    openCompletion,
    confirmCompletion,
  };
}
