import {PaperworkPanel} from '@/entities/paperwork/ui/PaperworkPanel';
import {useTranslation} from '@/shared/i18n';
import {Button, Screen} from '@/shared/ui';
import type {StepProps} from './stepProps';
import {StepTitle} from './StepTitle';

export function PaperworkStep({flow, header}: StepProps) {
  const {t} = useTranslation(['stopFlow', 'common']);
  const {stop, documents, scannedCount, expectedCount} = flow.progress;
  const hasPaperwork = documents.length > 0;

  return (
    <Screen
      header={header}
      footer={
        <Button
          variant={hasPaperwork ? 'primary' : 'tonal'}
          label={hasPaperwork ? t('common:continue') : t('paperwork.skip')}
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
