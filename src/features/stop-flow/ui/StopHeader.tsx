import {useNavigation} from '@react-navigation/native';
import type {PropsWithChildren, ReactNode} from 'react';
import {getStopTitle} from '@/entities/stop/model/getStopTitle';
import {useWork} from '@/entities/work/model/WorkContext';
import type {Stop} from '@/shared/api/types';
import {joinDetails} from '@/shared/format';
import {useTranslation} from '@/shared/i18n';
import {Header} from '@/shared/ui';

interface StopHeaderProps extends PropsWithChildren {
  stop: Stop;
  actions?: ReactNode;
}

export function StopHeader({stop, actions, children}: StopHeaderProps) {
  const {t} = useTranslation(['stopFlow', 'stop']);
  const navigation = useNavigation();
  // Removals leave gaps in `seq`, so the count of stops could read "Stop 9 of 8".
  const lastSeq = useWork(state => {
    const lastId = state.stopIdsByWorkOrder.get(stop.work_order_id)?.at(-1);
    return state.stops.get(lastId ?? stop.id)?.seq;
  });

  return (
    <Header
      title={getStopTitle(stop)}
      subtitle={joinDetails(
        t(`stop:kind.${stop.kind}`),
        t('position', {seq: stop.seq, total: lastSeq}),
      )}
      actions={actions}
      onBack={() => navigation.goBack()}>
      {children}
    </Header>
  );
}
