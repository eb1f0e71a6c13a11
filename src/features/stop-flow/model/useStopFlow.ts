import {useCallback, useRef, useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import type {StopOutcome} from '@/entities/stop/model/closeStop';
import {useWork, useWorkStore} from '@/entities/work/model/WorkContext';
import type {Stop} from '@/shared/api/types';
import {useTranslation} from '@/shared/i18n';
import {useDeepEqual} from '@/shared/lib/useDeepEqual';
import {useBackHandler} from '@/shared/navigation/useBackHandler';
import {
  getAdjacentStep,
  getLastAllowedStep,
  getResumeStep,
  isStepBefore,
  resolveOutcome,
  type Step,
} from './steps';
import {getStopProgress} from './stopProgress';

export type StopFlow = ReturnType<typeof useStopFlow>;

export function useStopFlow(stop: Stop) {
  const {t} = useTranslation('stopFlow');
  const {store} = useWorkStore();
  const progress = useWork(useDeepEqual(state => getStopProgress(state, stop)));
  const [requestedStep, setRequestedStep] = useState(() =>
    getResumeStep(progress),
  );
  const [furthestStep, setFurthestStep] = useState(requestedStep);
  const [selectedOutcome, selectOutcome] = useState<StopOutcome | null>(null);
  const hasAutoAdvancedRef = useRef(false);

  // An undo or a dispatch change can take away a step that was already reached.
  const outcome = resolveOutcome(progress, selectedOutcome);
  const lastAllowedStep = getLastAllowedStep(progress, outcome);
  if (isStepBefore(lastAllowedStep, requestedStep)) {
    setRequestedStep(lastAllowedStep);
  }
  const clampStep = (candidate: Step) =>
    isStepBefore(lastAllowedStep, candidate) ? lastAllowedStep : candidate;
  const step = clampStep(requestedStep);

  const openStep = useCallback((nextStep: Step) => {
    setRequestedStep(nextStep);
    setFurthestStep(previous =>
      isStepBefore(previous, nextStep) ? nextStep : previous,
    );
  }, []);

  function advanceAfterLastScan() {
    if (stop.kind === 'delivery' && !hasAutoAdvancedRef.current) {
      hasAutoAdvancedRef.current = true;
      // `progress` predates the scan that has just been stored.
      const storedProgress = getStopProgress(store.getState().work, stop);
      openStep(getAdjacentStep('scan', 1, storedProgress));
      // The result banner leaves with the step, before a screen reader reaches it.
      AccessibilityInfo.announceForAccessibility(t('scan.allScanned'));
    }
  }

  useBackHandler(step !== 'arrive', () =>
    openStep(getAdjacentStep(step, -1, progress)),
  );

  return {
    progress,
    step,
    reachedStep: clampStep(furthestStep),
    outcome,
    selectOutcome,
    openStep,
    openNextStep: () => openStep(getAdjacentStep(step, 1, progress)),
    advanceAfterLastScan,
  };
}
