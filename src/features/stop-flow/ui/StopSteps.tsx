import {useCallback, useState} from 'react';
import {usePositionWatch} from '@/entities/location/model/LocationContext';
import type {StopOutcome} from '@/entities/stop/model/closeStop';
import type {Stop} from '@/shared/api/types';
import {useTranslation} from '@/shared/i18n';
import {ReasonSheet} from '@/shared/ui';
import {useStopFlow} from '../model/useStopFlow';
import {ArriveStep} from './ArriveStep';
import {ConfirmStep} from './ConfirmStep';
import {OutcomeStep} from './OutcomeStep';
import {PaperworkStep} from './PaperworkStep';
import {ScanStep} from './ScanStep';
import {SeatsStep} from './SeatsStep';
import {StepHeader} from './StepHeader';

const REFUSAL_PRESETS = [
  'damaged',
  'closed',
  'nobodyThere',
  'noAccess',
  'wrongAddress',
] as const;

interface StopStepsProps {
  stop: Stop;
  isClosing: boolean;
  onConfirm(outcome: StopOutcome): void;
}

export function StopSteps({stop, isClosing, onConfirm}: StopStepsProps) {
  const {t} = useTranslation('stopFlow');
  const flow = useStopFlow(stop);
  const [isRefusalOpen, setIsRefusalOpen] = useState(false);
  const openRefusal = useCallback(() => setIsRefusalOpen(true), []);
  usePositionWatch();

  function markRefused(reason: string) {
    setIsRefusalOpen(false);
    flow.selectOutcome({status: 'refused', reason});
    flow.openStep('confirm');
  }

  const header = (
    <StepHeader
      stop={stop}
      step={flow.step}
      reachedStep={flow.reachedStep}
      onSelectStep={flow.openStep}
      onRefuse={openRefusal}
    />
  );

  function renderStep() {
    const stepProps = {flow, header};
    switch (flow.step) {
      case 'arrive':
        return <ArriveStep {...stepProps} onRefuse={openRefusal} />;
      case 'scan':
        return <ScanStep {...stepProps} isPaused={isRefusalOpen} />;
      case 'seats':
        return <SeatsStep {...stepProps} />;
      case 'paperwork':
        return <PaperworkStep {...stepProps} />;
      case 'outcome':
        return <OutcomeStep {...stepProps} onRefuse={openRefusal} />;
      case 'confirm':
        return (
          flow.outcome && (
            <ConfirmStep
              {...stepProps}
              outcome={flow.outcome}
              isClosing={isClosing}
              onConfirm={onConfirm}
            />
          )
        );
    }
  }

  return (
    <>
      {renderStep()}
      <ReasonSheet
        isOpen={isRefusalOpen && stop.status !== 'held'}
        onClose={() => setIsRefusalOpen(false)}
        icon="close-circle"
        tone="danger"
        title={t('refusal.title')}
        description={t('refusal.description')}
        presets={REFUSAL_PRESETS.map(preset => t(`refusal.presets.${preset}`))}
        confirmLabel={t('refusal.confirm')}
        onConfirm={markRefused}
      />
    </>
  );
}
