import {useNavigation} from '@react-navigation/native';
import type {PropsWithChildren, ReactNode} from 'react';
import {useStopCounts} from '@/entities/work-order/model/useStopCounts';
import {useExceptionText} from '@/entities/work-order/ui/useExceptionText';
import type {WorkOrder} from '@/shared/api/types';
import {joinDetails} from '@/shared/format';
import {useTranslation} from '@/shared/i18n';
import {Header} from '@/shared/ui';

interface WorkOrderHeaderProps extends PropsWithChildren {
  workOrder: WorkOrder;
  actions: ReactNode;
}

export function WorkOrderHeader({
  workOrder,
  actions,
  children,
}: WorkOrderHeaderProps) {
  const {t} = useTranslation('workOrder');
  const navigation = useNavigation();
  const counts = useStopCounts([workOrder.id]);
  const exceptionText = useExceptionText(counts);

  return (
    <Header
      title={workOrder.number}
      subtitle={joinDetails(
        t(`kind.${workOrder.kind}`),
        t('progress', {completed: counts.completed, count: counts.total}),
        exceptionText,
      )}
      actions={actions}
      onBack={() => navigation.goBack()}>
      {children}
    </Header>
  );
}
