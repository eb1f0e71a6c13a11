import type {Action} from '@/entities/work/model/action';

/** Starts or resumes a run. Does nothing while it is in progress. */
export function startRun(workOrderId: string): Action {
  return (state, {time, position}) => {
    const workOrder = state.workOrders.get(workOrderId);
    if (!workOrder || workOrder.status === 'in_progress') {
      return {operations: []};
    }
    const payload = {
      id: workOrderId,
      status: 'in_progress',
      run_started_at: time,
      run_start_lat: position?.lat ?? null,
      run_start_lng: position?.lng ?? null,
    } as const;
    return {operations: [{table: 'work_order', op: 'update', payload}]};
  };
}

/** Ends a run that is in progress, and leaves its open stops open. */
export function endRun(workOrderId: string): Action {
  return (state, {time, position}) => {
    if (state.workOrders.get(workOrderId)?.status !== 'in_progress') {
      return {operations: []};
    }
    const payload = {
      id: workOrderId,
      status: 'completed',
      run_ended_at: time,
      run_end_lat: position?.lat ?? null,
      run_end_lng: position?.lng ?? null,
    } as const;
    return {operations: [{table: 'work_order', op: 'update', payload}]};
  };
}
