import {StyleSheet, View} from 'react-native';
import {joinDetails} from '@/shared/format';
import {useTranslation} from '@/shared/i18n';
import {spacing} from '@/shared/theme';
import {Button, Screen} from '@/shared/ui';
import {canComplete} from '../model/steps';
import {OutcomeOption} from './OutcomeOption';
import type {StepProps} from './stepProps';
import {StepTitle} from './StepTitle';

export function OutcomeStep({
  flow,
  header,
  onRefuse,
}: StepProps & {onRefuse(): void}) {
  const {t} = useTranslation(['stopFlow', 'common']);
  const {progress, outcome} = flow;
  const {stop, documents, scannedCount, expectedCount, missingCount} = progress;
  const isComplete = canComplete(progress);
  const hasPaperwork = documents.length > 0;
  const pieceCount = t('outcome.pieces', {scannedCount, count: expectedCount});

  function describeCompleted() {
    if (isComplete) {
      return joinDetails(
        pieceCount,
        t('documentCount', {count: documents.length}),
      );
    }
    if (missingCount === 0) {
      return t('outcome.needsPaperwork');
    }
    return t(hasPaperwork ? 'outcome.needsPieces' : 'outcome.needsBoth', {
      count: missingCount,
    });
  }

  function describePartial() {
    return isComplete
      ? t('outcome.nothingShort')
      : joinDetails(
          pieceCount,
          missingCount > 0 && t('shortCount', {count: missingCount}),
          !hasPaperwork && t('outcome.noPaperwork'),
        );
  }

  return (
    <Screen
      header={header}
      footer={
        <Button
          label={outcome ? t('common:continue') : t('outcome.choose')}
          isDisabled={!outcome}
          onPress={flow.openNextStep}
        />
      }>
      <StepTitle title={t('outcome.title')} />
      <View
        role="radiogroup"
        aria-label={t('outcome.title')}
        style={styles.options}>
        <OutcomeOption
          status="completed"
          detail={describeCompleted()}
          isSelected={outcome?.status === 'completed'}
          isLocked={!isComplete}
          onPress={() => flow.selectOutcome({status: 'completed'})}
        />
        <OutcomeOption
          status="partial"
          detail={describePartial()}
          isSelected={outcome?.status === 'partial'}
          isLocked={isComplete}
          onPress={() => flow.selectOutcome({status: 'partial'})}
        />
        <OutcomeOption
          status="refused"
          detail={
            outcome?.status === 'refused'
              ? outcome.reason
              : t(`outcome.refused.${stop.kind}`)
          }
          isSelected={outcome?.status === 'refused'}
          onPress={onRefuse}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({options: {gap: spacing.md}});
