import {useWork} from '@/entities/work/model/WorkContext';
import {useTranslation} from '@/shared/i18n';
import type {ScreenProps} from '@/shared/navigation/routes';
import {useRemovalNotice} from '@/shared/navigation/useRemovalNotice';
import {PackingSteps} from './PackingSteps';
import {PackingSummary} from './PackingSummary';

export function PackingOrderScreen({
  route,
  navigation,
}: ScreenProps<'PackingOrder'>) {
  const {t} = useTranslation('packing');
  const order = useWork(state =>
    state.packingOrders.get(route.params.packingOrderId),
  );
  useRemovalNotice(!order, t('changedByDispatch'), () => navigation.goBack());

  if (!order) {
    return null;
  }
  return order.status === 'completed' ? (
    <PackingSummary order={order} />
  ) : (
    <PackingSteps key={order.id} order={order} />
  );
}
