import {splitAddress} from '@/entities/stop/model/splitAddress';
import type {StopOutcome} from '@/entities/stop/model/closeStop';
import {STOP_STATUS_APPEARANCE} from '@/entities/stop/ui/stopAppearance';
import {useTranslation} from '@/shared/i18n';
import {Button, DoubleTapGuard, Screen, SummaryCard, Text} from '@/shared/ui';
import type {StepProps} from './stepProps';
import {StopFacts} from './StopFacts';

const OUTCOME_APPEARANCE = {
  completed: {icon: 'clipboard-check-outline', tone: 'accent'},
  partial: STOP_STATUS_APPEARANCE.partial,
  refused: STOP_STATUS_APPEARANCE.refused,
} as const;

interface ConfirmStepProps extends StepProps {
  outcome: StopOutcome;
  isClosing: boolean;
  onConfirm(outcome: StopOutcome): void;
}

export function ConfirmStep({
  flow,
  header,
  outcome,
  isClosing,
  onConfirm,
}: ConfirmStepProps) {
  const {t} = useTranslation(['stopFlow', 'stop']);
  const isRefused = outcome.status === 'refused';

  return (
    <Screen
      header={header}
      footer={
        <DoubleTapGuard>
          <Button
            variant={isRefused ? 'danger' : 'primary'}
            label={t('steps.confirm')}
            isBusy={isClosing}
            onPress={() => onConfirm(outcome)}
          />
        </DoubleTapGuard>
      }>
      <SummaryCard
        {...OUTCOME_APPEARANCE[outcome.status]}
        title={t(`confirm.title.${outcome.status}`)}
        description={splitAddress(flow.progress.stop.address).street}
      />
      <StopFacts
        progress={flow.progress}
        refusalReason={isRefused ? outcome.reason : null}
      />
      <Text isCentered variant="detail" color="textSecondary">
        {t('confirm.consequence', {
          outcome: t(`stop:status.${outcome.status}`),
        })}
      </Text>
    </Screen>
  );
}
