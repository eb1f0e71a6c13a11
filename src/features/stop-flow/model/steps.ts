import type {StopOutcome} from '@/entities/stop/model/closeStop';
import {listScannedPieces, type StopProgress} from './stopProgress';

export const STEPS = [
  'arrive',
  'scan',
  'seats',
  'paperwork',
  'outcome',
  'confirm',
] as const;
export type Step = (typeof STEPS)[number];

export function isStepBefore(step: Step, otherStep: Step): boolean {
  return STEPS.indexOf(step) < STEPS.indexOf(otherStep);
}

/** Returns the neighboring step, skipping Seats when no piece awaits one. */
export function getAdjacentStep(
  step: Step,
  direction: 1 | -1,
  progress: StopProgress,
): Step {
  const adjacentStep = STEPS[STEPS.indexOf(step) + direction] ?? step;
  return adjacentStep === 'seats' && progress.unseatedPieces.length === 0
    ? getAdjacentStep(adjacentStep, direction, progress)
    : adjacentStep;
}

export function canComplete({missingCount, documents}: StopProgress): boolean {
  return missingCount === 0 && documents.length > 0;
}

/** A refusal takes precedence. Otherwise Completed applies whenever it is allowed, and Partial only by choice. */
export function resolveOutcome(
  progress: StopProgress,
  selectedOutcome: StopOutcome | null,
): StopOutcome | null {
  if (selectedOutcome?.status === 'refused') {
    return selectedOutcome;
  }
  if (canComplete(progress)) {
    return {status: 'completed'};
  }
  return selectedOutcome?.status === 'partial' ? selectedOutcome : null;
}

/** Seats are optional at a delivery. */
export function areSeatsRequired({stop, unseatedPieces}: StopProgress) {
  return stop.kind === 'pickup' && unseatedPieces.length > 0;
}

export function getLastAllowedStep(
  progress: StopProgress,
  outcome: StopOutcome | null,
): Step {
  if (progress.stop.status === 'held') {
    return 'arrive';
  }
  if (outcome?.status === 'refused') {
    return 'confirm';
  }
  if (progress.stop.arrived_at === null) {
    return 'arrive';
  }
  if (areSeatsRequired(progress)) {
    return 'seats';
  }
  return outcome ? 'confirm' : 'outcome';
}

/** Derives the step from stored work alone, so that the flow resumes after process death. */
export function getResumeStep(progress: StopProgress): Step {
  const {stop, documents, missingCount} = progress;
  if (stop.status === 'held' || stop.arrived_at === null) {
    return 'arrive';
  }
  if (documents.length > 0) {
    return areSeatsRequired(progress) ? 'seats' : 'paperwork';
  }
  // A pickup stays on Scan for extras until the driver has begun seating.
  const hasFinishedScanning =
    missingCount === 0 &&
    (stop.kind === 'delivery' ||
      listScannedPieces(progress).some(({seat}) => seat));
  return hasFinishedScanning ? getAdjacentStep('scan', 1, progress) : 'scan';
}
