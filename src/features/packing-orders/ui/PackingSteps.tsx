import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {usePositionWatch} from '@/entities/location/model/LocationContext';
import {PaperworkPanel} from '@/entities/paperwork/ui/PaperworkPanel';
import type {PackingOrder} from '@/shared/api/types';
import {joinDetails} from '@/shared/format';
import {useTranslation} from '@/shared/i18n';
import {
  Button,
  DoubleTapGuard,
  ContinueButton,
  Header,
  ReasonSheet,
  Screen,
  StepIndicator,
  SummaryCard,
} from '@/shared/ui';
import {PACKING_STEPS, usePackingFlow} from '../model/usePackingFlow';
import {PACKING_STATUS_APPEARANCE} from './packingAppearance';
import {PackingFacts} from './PackingFacts';
import {PackingLineList} from './PackingLineList';

const SHORT_PACK_PRESETS = ['notReceived', 'damaged', 'wrongItem'] as const;

export function PackingSteps({order}: {order: PackingOrder}) {
  const {t} = useTranslation('packing');
  const navigation = useNavigation();
  const flow = usePackingFlow(order);
  const {step, unreceivedCount, unpackedCount, shortPackReason} = flow;
  const [isShortPackOpen, setIsShortPackOpen] = useState(false);
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);
  const phase = step === 'receive' ? 'receive' : 'pack';
  usePositionWatch();

  const header = (
    <Header
      title={order.number}
      subtitle={joinDetails(
        t(phase === 'receive' ? 'status.receiving' : 'status.packing'),
        t(`progress.${phase}`, {
          value: phase === 'receive' ? flow.receivedCount : flow.packedCount,
          total: flow.expectedCount,
        }),
      )}
      onBack={() => navigation.goBack()}>
      <StepIndicator
        labels={PACKING_STEPS.map(name => t(`steps.${name}`))}
        currentIndex={flow.stepIndex}
        reachedIndex={flow.reachedIndex}
        onSelect={flow.openStepAt}
      />
    </Header>
  );

  if (step === 'complete') {
    return (
      <Screen
        key={step}
        header={header}
        footer={
          <DoubleTapGuard>
            <Button
              label={t('confirm.action')}
              onPress={flow.confirmCompletion}
            />
          </DoubleTapGuard>
        }>
        <SummaryCard
          {...(shortPackReason
            ? PACKING_STATUS_APPEARANCE.shortPacked
            : {icon: 'clipboard-check-outline', tone: 'accent'})}
          title={t(shortPackReason ? 'confirm.shortTitle' : 'confirm.title')}
          description={t('confirm.consequence')}
        />
        <PackingFacts
          packingOrderId={order.id}
          shortPackReason={shortPackReason}
        />
        <PaperworkPanel targetType="packing_order" targetId={order.id} />
      </Screen>
    );
  }

  const receiveFooter = (
    <ContinueButton
      isStepDone={unreceivedCount === 0}
      unfinishedLabel={t('receiveShort', {count: unreceivedCount})}
      doneLabel={t('startPacking')}
      onPress={flow.startPacking}
    />
  );
  const packFooter = (
    <>
      <Button
        label={joinDetails(
          t('steps.complete'),
          unpackedCount > 0 && t('leftToPack', {count: unpackedCount}),
        )}
        isDisabled={unpackedCount > 0}
        onPress={() => flow.openCompletion(null)}
      />
      {unpackedCount > 0 && !isKeyboardVisible && (
        <Button
          variant="text"
          label={t('shortPack.open')}
          onPress={() => setIsShortPackOpen(true)}
        />
      )}
    </>
  );

  return (
    <Screen
      isScrollable={false}
      header={header}
      footer={step === 'receive' ? receiveFooter : packFooter}>
      <PackingLineList
        packingOrderId={order.id}
        lines={flow.lines}
        phase={step}
        isPaused={isShortPackOpen}
      />
      <ReasonSheet
        isOpen={isShortPackOpen}
        onClose={() => setIsShortPackOpen(false)}
        {...PACKING_STATUS_APPEARANCE.shortPacked}
        title={t('shortPack.title')}
        description={t('shortPack.description', {count: unpackedCount})}
        presets={SHORT_PACK_PRESETS.map(preset =>
          t(`shortPack.presets.${preset}`),
        )}
        confirmLabel={t('shortPack.confirm')}
        onConfirm={reason => {
          setIsShortPackOpen(false);
          flow.openCompletion(reason);
        }}
      />
    </Screen>
  );
}
