import {PaperworkPanel} from '@/entities/paperwork/ui/PaperworkPanel';
import {useTranslation} from '@/shared/i18n';
import {ContinueButton, Screen} from '@/shared/ui';
import type {StepProps} from './stepProps';
import {StepTitle} from './StepTitle';

export function PaperworkStep({flow, header}: StepProps) {
  const {t} = useTranslation('stopFlow');
  const {stop, documents, scannedCount, expectedCount} = flow.progress;

  return (
    <Screen
      header={header}
      footer={
        <ContinueButton
          isStepDone={documents.length > 0}
          unfinishedLabel={t('paperwork.skip')}
          onPress={flow.openNextStep}
        />
      }>
      <StepTitle
        title={t('steps.paperwork')}
        detail={t('scan.count', {scannedCount, expectedCount})}
      />
      <PaperworkPanel targetType="stop" targetId={stop.id} />
    </Screen>
  );
}
