import {memo} from 'react';
import type {Stop} from '@/shared/api/types';
import {useTranslation} from '@/shared/i18n';
import {IconButton, StepIndicator} from '@/shared/ui';
import {STEPS, type Step} from '../model/steps';
import {StopHeader} from './StopHeader';

// Arrive and Outcome offer the refusal in their content.
const STEPS_WITH_HEADER_REFUSAL: Step[] = ['scan', 'seats', 'paperwork'];

interface StepHeaderProps {
  stop: Stop;
  step: Step;
  reachedStep: Step;
  onSelectStep(step: Step): void;
  onRefuse(): void;
}

export const StepHeader = memo(function StepHeader({
  stop,
  step,
  reachedStep,
  onSelectStep,
  onRefuse,
}: StepHeaderProps) {
  const {t} = useTranslation('stopFlow');

  return (
    <StopHeader
      stop={stop}
      actions={
        STEPS_WITH_HEADER_REFUSAL.includes(step) && (
          <IconButton
            icon="alert-octagon-outline"
            label={t('refusal.open')}
            color="onHeader"
            onPress={onRefuse}
          />
        )
      }>
      <StepIndicator
        labels={STEPS.map(name => t(`steps.${name}`))}
        currentIndex={STEPS.indexOf(step)}
        reachedIndex={STEPS.indexOf(reachedStep)}
        onSelect={index => onSelectStep(STEPS[index] ?? step)}
      />
    </StopHeader>
  );
});
