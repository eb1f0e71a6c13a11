import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {isReceiving} from '@/entities/packing-order/model/orderActions';
import type {PackingOrder} from '@/shared/api/types';
import {joinDetails, useFormatter} from '@/shared/format';
import {useTranslation} from '@/shared/i18n';
import {spacing} from '@/shared/theme';
import {
  Card,
  IconTile,
  ProgressBar,
  SplitRow,
  StatusBadge,
  Text,
} from '@/shared/ui';
import {usePackingLines} from '../model/usePackingLines';
import {
  getDisplayedStatus,
  PACKING_STATUS_APPEARANCE,
} from './packingAppearance';

export const PackingOrderCard = memo(function PackingOrderCard({
  order,
}: {
  order: PackingOrder;
}) {
  const {t} = useTranslation('packing');
  const navigation = useNavigation();
  const {formatTime} = useFormatter();
  const {lines, expectedCount, receivedCount, packedCount} = usePackingLines(
    order.id,
  );
  const phase = isReceiving(order) ? 'receive' : 'pack';
  const value = phase === 'receive' ? receivedCount : packedCount;
  const status = getDisplayedStatus(order);

  return (
    <Card
      onPress={() =>
        navigation.navigate('PackingOrder', {packingOrderId: order.id})
      }>
      <View style={styles.titleRow}>
        <IconTile icon="package-variant-closed" />
        <SplitRow style={styles.titles}>
          <View style={styles.names}>
            <Text variant="cardTitle">{order.number}</Text>
            <Text variant="detail" color="textSecondary">
              {joinDetails(
                t('lineCount', {count: lines.length}),
                order.completed_at && formatTime(order.completed_at),
              )}
            </Text>
          </View>
          <StatusBadge
            {...PACKING_STATUS_APPEARANCE[status]}
            label={t(`status.${status}`)}
          />
        </SplitRow>
      </View>
      <ProgressBar value={value} total={expectedCount} />
      <Text variant="detail" color="textSecondary">
        {t(`progress.${phase}`, {value, total: expectedCount})}
      </Text>
    </Card>
  );
});

const styles = StyleSheet.create({
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  titles: {flex: 1},
  names: {flexShrink: 1},
});
