import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useRunTime} from '@/entities/work-order/model/useRunTime';
import {useStopCounts} from '@/entities/work-order/model/useStopCounts';
import {useExceptionText} from '@/entities/work-order/ui/useExceptionText';
import type {
  WorkOrder,
  WorkOrderKind,
  WorkOrderStatus,
} from '@/shared/api/types';
import {joinDetails} from '@/shared/format';
import {useTranslation} from '@/shared/i18n';
import {spacing} from '@/shared/theme';
import {
  Card,
  IconTile,
  ProgressBar,
  SplitRow,
  StatusBadge,
  Text,
  type IconName,
  type StatusAppearance,
} from '@/shared/ui';

const KIND_ICONS: Record<WorkOrderKind, IconName> = {
  route: 'map-marker-path',
  line_haul: 'truck',
};

const STATUS_APPEARANCE: Record<WorkOrderStatus, StatusAppearance> = {
  pending: {icon: 'clock-outline', tone: 'neutral'},
  in_progress: {icon: 'play-circle', tone: 'info'},
  completed: {icon: 'check-circle', tone: 'success'},
};

export const WorkOrderCard = memo(function WorkOrderCard({
  workOrder,
}: {
  workOrder: WorkOrder;
}) {
  const {t} = useTranslation(['workOrder', 'manifest']);
  const navigation = useNavigation();
  const counts = useStopCounts([workOrder.id]);
  const exceptionText = useExceptionText(counts);

  return (
    <Card
      onPress={() =>
        navigation.navigate('WorkOrder', {workOrderId: workOrder.id})
      }>
      <View style={styles.titleRow}>
        <IconTile icon={KIND_ICONS[workOrder.kind]} />
        <SplitRow style={styles.titles}>
          <View style={styles.names}>
            <Text variant="cardTitle">{workOrder.number}</Text>
            <Text variant="detail" color="textSecondary">
              {t(`kind.${workOrder.kind}`)}
            </Text>
          </View>
          <StatusBadge
            {...STATUS_APPEARANCE[workOrder.status]}
            label={t(`status.${workOrder.status}`)}
          />
        </SplitRow>
      </View>
      <ProgressBar value={counts.completed} total={counts.total} />
      <SplitRow>
        <Text variant="detail" color="textSecondary">
          <Text variant="detailStrong">{`${counts.completed} / ${counts.total} `}</Text>
          {joinDetails(
            t('manifest:stopUnit', {count: counts.total}),
            exceptionText,
          )}
        </Text>
        <RunTime workOrder={workOrder} />
      </SplitRow>
    </Card>
  );
});

function RunTime({workOrder}: {workOrder: WorkOrder}) {
  const {t} = useTranslation('manifest');
  const {elapsed, planned, isOverPlan} = useRunTime(workOrder);
  const plannedText = t('ofPlanned', {planned});

  return isOverPlan ? (
    <StatusBadge
      icon="timer-alert-outline"
      tone="warning"
      label={`${elapsed} ${plannedText}`}
    />
  ) : (
    <Text variant="detail" color="textSecondary">
      <Text variant="detailStrong">{elapsed}</Text> {plannedText}
    </Text>
  );
}

const styles = StyleSheet.create({
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  titles: {flex: 1},
  names: {flexShrink: 1},
});
