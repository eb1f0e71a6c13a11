import {findLinkedPickup} from '@/entities/work/model/selectors';
import {useWork} from '@/entities/work/model/WorkContext';
import type {Stop} from '@/shared/api/types';
import {useTranslation} from '@/shared/i18n';

/** Says why `stop` is held, or returns null when it is not. */
export function useHoldLabel(stop: Stop): string | null {
  const {t} = useTranslation('stop');

  return useWork(state => {
    if (stop.status !== 'held') {
      return null;
    }
    const pickup = findLinkedPickup(state, stop);
    if (!pickup || pickup.removed) {
      return t('hold.removed');
    }
    if (pickup.status === 'refused') {
      return t('hold.refused');
    }
    return state.stops.get(pickup.id)?.work_order_id === stop.work_order_id
      ? t('hold.waiting', {seq: pickup.seq})
      : t('hold.waitingElsewhere', {
          seq: pickup.seq,
          workOrder: pickup.work_order_number,
        });
  });
}
