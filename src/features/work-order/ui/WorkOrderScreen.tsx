import {useState} from 'react';
import {usePositionWatch} from '@/entities/location/model/LocationContext';
import {useStartRun} from '@/entities/work-order/model/useStartRun';
import {isStopClosed, listStops} from '@/entities/work/model/selectors';
import {useWork} from '@/entities/work/model/WorkContext';
import type {WorkOrder} from '@/shared/api/types';
import {useTranslation} from '@/shared/i18n';
import type {ScreenProps} from '@/shared/navigation/routes';
import {useBackHandler} from '@/shared/navigation/useBackHandler';
import {useRemovalNotice} from '@/shared/navigation/useRemovalNotice';
import {
  Button,
  DoubleTapGuard,
  IconButton,
  Screen,
  TextField,
} from '@/shared/ui';
import {EndRunSheet} from './EndRunSheet';
import {RunStats} from './RunStats';
import {StopList} from './StopList';
import {StopMap} from './StopMap';
import {WorkOrderHeader} from './WorkOrderHeader';

export function WorkOrderScreen({route, navigation}: ScreenProps<'WorkOrder'>) {
  const {t} = useTranslation('workOrder');
  const workOrder = useWork(state =>
    state.workOrders.get(route.params.workOrderId),
  );
  useRemovalNotice(!workOrder, t('removed'), () => navigation.popTo('Tabs'));

  return workOrder ? (
    <WorkOrderContent key={workOrder.id} workOrder={workOrder} />
  ) : null;
}

function WorkOrderContent({workOrder}: {workOrder: WorkOrder}) {
  const {t} = useTranslation('workOrder');
  const startRun = useStartRun();
  const hasOpenStops = useWork(
    state => !listStops(state, workOrder.id).every(isStopClosed),
  );
  const [mode, setMode] = useState<'list' | 'search' | 'map'>('list');
  const [query, setQuery] = useState('');
  const [isEndRunSheetOpen, setIsEndRunSheetOpen] = useState(false);
  const isRunning = workOrder.status === 'in_progress';
  usePositionWatch();
  useBackHandler(mode !== 'list', showList);

  function showList() {
    setMode('list');
    setQuery('');
  }

  function renderFooter() {
    if (mode === 'search' || (isRunning && hasOpenStops)) {
      return null;
    }
    if (isRunning) {
      return (
        <Button
          icon="flag-checkered"
          label={t('run.end')}
          onPress={() => setIsEndRunSheetOpen(true)}
        />
      );
    }
    const onPress = () => startRun(workOrder.id);
    return workOrder.status === 'pending' ? (
      <Button icon="play" label={t('run.start')} onPress={onPress} />
    ) : (
      <DoubleTapGuard>
        <Button
          icon="play"
          variant={hasOpenStops ? 'primary' : 'tonal'}
          label={t('run.resume')}
          onPress={onPress}
        />
      </DoubleTapGuard>
    );
  }

  const actions = (
    <>
      {mode === 'list' && (
        <IconButton
          icon="magnify"
          label={t('search.open')}
          color="onHeader"
          onPress={() => setMode('search')}
        />
      )}
      {mode === 'list' && (
        <IconButton
          icon="map-outline"
          label={t('map.show')}
          color="onHeader"
          onPress={() => setMode('map')}
        />
      )}
      {mode === 'search' && (
        <IconButton
          icon="close"
          label={t('search.close')}
          color="onHeader"
          onPress={showList}
        />
      )}
      {mode === 'map' && (
        <IconButton
          icon="format-list-bulleted"
          label={t('map.hide')}
          color="onHeader"
          onPress={showList}
        />
      )}
    </>
  );

  const header = (
    <WorkOrderHeader workOrder={workOrder} actions={actions}>
      {mode === 'search' ? (
        <TextField
          autoFocus
          isLabelInside
          icon="magnify"
          label={t('search.label')}
          value={query}
          onChangeText={setQuery}
          autoCorrect={false}
          autoCapitalize="none"
          returnKeyType="search"
        />
      ) : (
        <RunStats workOrder={workOrder}>
          {isRunning && hasOpenStops && (
            <Button
              variant="header"
              label={t('run.end')}
              onPress={() => setIsEndRunSheetOpen(true)}
            />
          )}
        </RunStats>
      )}
    </WorkOrderHeader>
  );

  return (
    <Screen isScrollable={false} header={header} footer={renderFooter()}>
      {mode === 'map' ? (
        <StopMap workOrderId={workOrder.id} onShowList={showList} />
      ) : (
        <StopList
          workOrder={workOrder}
          query={mode === 'search' ? query : null}
        />
      )}
      {isEndRunSheetOpen && (
        <EndRunSheet
          workOrder={workOrder}
          onClose={() => setIsEndRunSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
