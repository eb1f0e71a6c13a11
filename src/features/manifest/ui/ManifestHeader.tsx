import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useStopCounts} from '@/entities/work-order/model/useStopCounts';
import {useExceptionText} from '@/entities/work-order/ui/useExceptionText';
import {useWork} from '@/entities/work/model/WorkContext';
import type {WorkOrder} from '@/shared/api/types';
import {joinDetails, useFormatter} from '@/shared/format';
import {useTranslation} from '@/shared/i18n';
import {spacing} from '@/shared/theme';
import {
  Header,
  HeaderText,
  IconButton,
  ProgressBar,
  SplitRow,
} from '@/shared/ui';

interface ManifestHeaderProps {
  today: string;
  workOrders: WorkOrder[];
}

export function ManifestHeader({today, workOrders}: ManifestHeaderProps) {
  const {t} = useTranslation('manifest');
  const {formatDay} = useFormatter();
  const navigation = useNavigation();
  const driver = useWork(state => state.driver);
  const counts = useStopCounts(workOrders.map(workOrder => workOrder.id));
  const exceptionText = useExceptionText(counts);

  return (
    <Header
      title={formatDay(today)}
      subtitle={joinDetails(driver.display_name, driver.vehicle_id)}
      actions={
        <IconButton
          icon="barcode-scan"
          label={t('findLabel')}
          color="onHeader"
          onPress={() => navigation.navigate('LabelLookup')}
        />
      }>
      {counts.total > 0 && (
        <View style={styles.progress}>
          <SplitRow>
            <HeaderText variant="detailStrong">
              {t('progress', {
                completed: counts.completed,
                count: counts.total,
              })}
            </HeaderText>
            <HeaderText variant="detail">
              {joinDetails(
                t('delivered', {count: counts.delivered}),
                exceptionText,
              )}
            </HeaderText>
          </SplitRow>
          <ProgressBar
            value={counts.completed}
            total={counts.total}
            color="onHeader"
            trackColor="headerControl"
          />
        </View>
      )}
    </Header>
  );
}

const styles = StyleSheet.create({progress: {gap: spacing.sm}});
