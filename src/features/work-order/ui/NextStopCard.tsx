import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {getStopTitle} from '@/entities/stop/model/getStopTitle';
import {splitAddress} from '@/entities/stop/model/splitAddress';
import {CallButton, NavigateButton} from '@/entities/stop/ui/StopButtons';
import {useArrive} from '@/entities/stop/ui/useArrive';
import {useExternalApps} from '@/entities/stop/ui/useExternalApps';
import {useHoldLabel} from '@/entities/stop/ui/useHoldLabel';
import {
  useWindowWarning,
  useWindowText,
} from '@/entities/stop/ui/useWindowText';
import {listPieces} from '@/entities/work/model/selectors';
import {useWork} from '@/entities/work/model/WorkContext';
import type {Stop} from '@/shared/api/types';
import {joinDetails} from '@/shared/format';
import {useTranslation} from '@/shared/i18n';
import {radii, spacing, touchTarget} from '@/shared/theme';
import {
  Banner,
  Button,
  ButtonRow,
  Card,
  IconButton,
  SectionLabel,
  SplitRow,
  Text,
  useIsLargeText,
} from '@/shared/ui';

interface NextStopCardProps {
  stopId: string;
  isRunning: boolean;
}

export const NextStopCard = memo(function NextStopCard({
  stopId,
  isRunning,
}: NextStopCardProps) {
  const stop = useWork(state => state.stops.get(stopId));

  return stop ? (
    <NextStopContent key={stopId} stop={stop} isRunning={isRunning} />
  ) : null;
});

function NextStopContent({stop, isRunning}: {stop: Stop; isRunning: boolean}) {
  const {t} = useTranslation(['workOrder', 'stop', 'common']);
  const navigation = useNavigation();
  const windowText = useWindowText(stop);
  const holdLabel = useHoldLabel(stop);
  const pieceCount = useWork(
    state => listPieces(state, stop.id).filter(piece => piece.expected).length,
  );
  const {callPhoneNumber} = useExternalApps();
  const isLargeText = useIsLargeText();
  const phoneNumber = stop.contact_phone;
  const title = getStopTitle(stop);
  const openStop = () => navigation.navigate('StopFlow', {stopId: stop.id});
  const {arrive, startRunSheet} = useArrive(stop, openStop);
  // Before the run, Start run is the screen's primary action.
  const buttonProps = {
    variant: isRunning ? 'primary' : 'tonal',
    style: styles.button,
  } as const;

  return (
    <Card isFeatured>
      <View style={styles.texts}>
        <SplitRow>
          <SectionLabel>
            {joinDetails(
              t(
                stop.status === 'arrived'
                  ? 'stop:status.arrived'
                  : 'stop:status.next',
              ),
              t('stop:number', {seq: stop.seq}),
              t(`stop:kind.${stop.kind}`),
            )}
          </SectionLabel>
          {windowText && <Text variant="detailStrong">{windowText}</Text>}
        </SplitRow>
        <View style={styles.titleRow}>
          <View style={styles.titles}>
            <Text variant="heading">{title}</Text>
            <Text color="textSecondary">
              {joinDetails(
                title !== stop.address && splitAddress(stop.address).street,
                t('common:pieceCount', {count: pieceCount}),
              )}
            </Text>
          </View>
          {phoneNumber && !isLargeText ? (
            <IconButton
              icon="phone"
              label={t('stop:call')}
              background="accentTint"
              onPress={() => callPhoneNumber(phoneNumber)}
            />
          ) : null}
        </View>
        {stop.note ? (
          <Text variant="detailStrong" color="accent" numberOfLines={3}>
            {t('nextStop.note', {note: stop.note})}
          </Text>
        ) : null}
      </View>
      {holdLabel && <Banner tone="warning" icon="lock" message={holdLabel} />}
      <WindowWarning stop={stop} />
      <ButtonRow>
        <NavigateButton stop={stop} style={styles.button} />
        {stop.status === 'pending' ? (
          <Button
            {...buttonProps}
            icon="map-marker-check"
            label={t('nextStop.arrive')}
            onPress={arrive}
          />
        ) : (
          <Button
            {...buttonProps}
            label={t(holdLabel ? 'nextStop.open' : 'nextStop.continue')}
            onPress={openStop}
          />
        )}
      </ButtonRow>
      {phoneNumber && isLargeText ? (
        <CallButton phoneNumber={phoneNumber} />
      ) : null}
      {startRunSheet}
    </Card>
  );
}

function WindowWarning({stop}: {stop: Stop}) {
  const countdown = useWindowWarning(stop);

  return countdown?.warningTone ? (
    <Banner
      tone={countdown.warningTone}
      icon="clock-alert-outline"
      message={countdown.message}
    />
  ) : null;
}

const styles = StyleSheet.create({
  texts: {gap: spacing.xs},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  titles: {flex: 1},
  button: {minHeight: touchTarget.primary, borderRadius: radii.card},
});
