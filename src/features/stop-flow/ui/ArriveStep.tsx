import {View} from 'react-native';
import {splitAddress} from '@/entities/stop/model/splitAddress';
import {
  CallButton,
  CallDispatchButton,
  NavigateButton,
} from '@/entities/stop/ui/StopButtons';
import {useArrive} from '@/entities/stop/ui/useArrive';
import {useHoldLabel} from '@/entities/stop/ui/useHoldLabel';
import {useWarningDistance} from '@/entities/stop/ui/useWarningDistance';
import {LocationDeniedBanner} from '@/entities/work-order/ui/LocationDeniedBanner';
import {useTranslation} from '@/shared/i18n';
import {Banner, Button, ButtonRow, Card, Screen, Text} from '@/shared/ui';
import {StopDetails} from './StopDetails';
import type {StepProps} from './stepProps';

export function ArriveStep({
  flow,
  header,
  onRefuse,
}: StepProps & {onRefuse(): void}) {
  const {t} = useTranslation(['stopFlow', 'common']);
  const {stop} = flow.progress;
  const {street, locality} = splitAddress(stop.address);
  const holdLabel = useHoldLabel(stop);
  const warningDistance = useWarningDistance(stop);
  const hasArrived = stop.arrived_at !== null;
  const {arrive, startRunSheet} = useArrive(stop, () => {
    if (!holdLabel) {
      flow.selectOutcome(null);
      flow.openNextStep();
    }
  });

  const mainButton =
    holdLabel && hasArrived ? (
      <Button
        isDisabled
        icon="lock"
        label={t('arrive.locked')}
        onPress={arrive}
      />
    ) : (
      <Button
        icon={hasArrived ? undefined : 'map-marker-check'}
        label={hasArrived ? t('common:continue') : t('arrive.action')}
        onPress={arrive}
      />
    );

  return (
    <Screen
      header={header}
      footer={
        <>
          {mainButton}
          {!holdLabel && (
            <Button
              variant="text"
              label={t('refusal.open')}
              onPress={onRefuse}
            />
          )}
        </>
      }>
      {holdLabel && (
        <Card isFeatured>
          <Banner tone="warning" icon="lock" message={holdLabel} />
          <Text variant="detail" color="textSecondary">
            {t('arrive.holdExplanation')}
          </Text>
          <CallDispatchButton />
        </Card>
      )}
      <Card isFeatured>
        <View>
          <Text variant="heading">{street}</Text>
          {locality ? <Text color="textSecondary">{locality}</Text> : null}
        </View>
        <ButtonRow>
          <NavigateButton stop={stop} />
          {stop.contact_phone ? (
            <CallButton phoneNumber={stop.contact_phone} />
          ) : null}
        </ButtonRow>
      </Card>
      {warningDistance && !hasArrived && (
        <Banner
          tone="warning"
          icon="map-marker-alert"
          message={t('arrive.far', {distance: warningDistance})}
        />
      )}
      <LocationDeniedBanner />
      <StopDetails progress={flow.progress} />
      {startRunSheet}
    </Screen>
  );
}
