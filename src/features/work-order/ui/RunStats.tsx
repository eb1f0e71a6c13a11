import type {PropsWithChildren} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {useRunTime} from '@/entities/work-order/model/useRunTime';
import type {WorkOrder} from '@/shared/api/types';
import {formatDuration, useFormatter} from '@/shared/format';
import {useTranslation} from '@/shared/i18n';
import {createStyles, radii, spacing} from '@/shared/theme';
import {HeaderText} from '@/shared/ui';

const MIN_WIDTH_FOR_LARGE_VALUES = 360;

/** The run's times in the header. `children` is the button beside them. */
export function RunStats({
  workOrder,
  children,
}: PropsWithChildren<{workOrder: WorkOrder}>) {
  const {t} = useTranslation('workOrder');
  const {formatTime} = useFormatter();
  const styles = useStyles();
  const {run_started_at: startedAt, run_ended_at: endedAt} = workOrder;

  return (
    <View style={styles.row}>
      <Stat
        label={t('run.started')}
        value={startedAt ? formatTime(startedAt) : '–'}
      />
      {endedAt && <Stat label={t('run.ended')} value={formatTime(endedAt)} />}
      <ElapsedStat workOrder={workOrder} />
      <Stat
        label={t('run.planned')}
        value={formatDuration(workOrder.planned_minutes)}
      />
      {children && <View style={styles.button}>{children}</View>}
    </View>
  );
}

function ElapsedStat({workOrder}: {workOrder: WorkOrder}) {
  const {t} = useTranslation('workOrder');
  const {elapsed, isOverPlan} = useRunTime(workOrder);

  return (
    <Stat
      label={t(isOverPlan ? 'run.overPlan' : 'run.elapsed')}
      value={elapsed}
      isWarning={isOverPlan}
    />
  );
}

interface StatProps {
  label: string;
  value: string;
  isWarning?: boolean;
}

function Stat({label, value, isWarning}: StatProps) {
  const styles = useStyles();
  const {width, fontScale} = useWindowDimensions();
  const valueVariant =
    width / fontScale < MIN_WIDTH_FOR_LARGE_VALUES ? 'cardTitle' : 'heading';
  const color = isWarning ? 'warning' : 'onHeader';

  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${value}`}
      style={styles.stat}>
      <View style={isWarning && styles.warning}>
        <HeaderText variant="detail" color={color}>
          {label}
        </HeaderText>
        <HeaderText variant={valueVariant} color={color}>
          {value}
        </HeaderText>
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  // The stats take nearly all the spare width, so the button grows only on a line of its own.
  stat: {flexGrow: 100, alignItems: 'flex-start'},
  button: {flexGrow: 1},
  warning: {
    marginHorizontal: -6,
    marginVertical: -2,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.control,
    backgroundColor: colors.warningTint,
  },
}));
