import {getStopTitle} from '@/entities/stop/model/getStopTitle';
import type {WorkState} from '@/entities/work/model/workState';
import type {TargetType} from '@/shared/api/types';
import {joinDetails} from '@/shared/format/joinDetails';
import type {PrintContext} from '@/shared/pdf/printContext';
import type {ReportHeading} from '@/shared/pdf/report';

/** The stop or packing order that paperwork belongs to. */
export interface PaperworkTarget {
  targetType: TargetType;
  targetId: string;
}

export function getTargetName(state: WorkState, targetId: string): string {
  const stop = state.stops.get(targetId);
  return stop ? getStopTitle(stop) : getOrderNumber(state, targetId);
}

/** Returns the number of the stop's work order, or of the packing order. */
export function getOrderNumber(state: WorkState, targetId: string): string {
  const stop = state.stops.get(targetId);
  const order = stop
    ? state.workOrders.get(stop.work_order_id)
    : state.packingOrders.get(targetId);
  return order?.number ?? '';
}

export function isTargetRefused(state: WorkState, targetId: string): boolean {
  return state.stops.get(targetId)?.status === 'refused';
}

export function createReportHeading(
  state: WorkState,
  targetId: string,
  t: PrintContext['t'],
): ReportHeading {
  const stop = state.stops.get(targetId);
  const fields = [
    [
      {label: t('field.location'), value: stop?.name?.trim() ?? ''},
      {label: t('field.address'), value: stop?.address ?? ''},
    ],
    [
      {label: t('field.driver'), value: state.driver.display_name},
      {label: t('field.vehicle'), value: state.driver.vehicle_id ?? ''},
    ],
  ];
  return {
    organizationName: state.organization.name,
    reference: joinDetails(
      getOrderNumber(state, targetId),
      stop && t('stopNumber', {seq: stop.seq}),
    ),
    fields: fields
      .map(row => row.filter(field => field.value !== ''))
      .filter(row => row.length > 0),
  };
}
