import {
  buildWorkOrder,
  buildWorkState,
  runAction,
  TEST_TIME,
} from '../../../../dev/testing/builders';
import {endRun, startRun} from './runActions';

const EARLIER_TIME = '2027-01-11T13:00:00.000Z';
const buildState = overrides =>
  buildWorkState({work_orders: [buildWorkOrder(overrides)]});

test.each([
  [{lat: 41.9, lng: -87.6}, 41.9, -87.6],
  [null, null, null],
])('starts a run at the tap, with the position %j', (position, lat, lng) => {
  const {result} = runAction(buildWorkState(), startRun('work-order'), {
    position,
  });

  expect(result.operations[0].payload).toEqual({
    id: 'work-order',
    status: 'in_progress',
    run_started_at: TEST_TIME,
    run_start_lat: lat,
    run_start_lng: lng,
  });
});

test.each([
  ['start', startRun, 'in_progress'],
  ['end', endRun, 'completed'],
])('ignores a second %s', (_name, createAction, status) => {
  const {result} = runAction(buildState({status}), createAction('work-order'));

  expect(result.operations).toEqual([]);
});

test('ends a run and leaves its open stops open', () => {
  const {state} = runAction(
    buildState({status: 'in_progress', run_started_at: EARLIER_TIME}),
    endRun('work-order'),
  );

  expect(state.workOrders.get('work-order')).toMatchObject({
    status: 'completed',
    run_ended_at: TEST_TIME,
  });
  expect(state.stops.get('stop').status).toBe('pending');
});

test('keeps the first start when a run resumes', () => {
  const {state} = runAction(
    buildState({
      status: 'completed',
      run_started_at: EARLIER_TIME,
      run_ended_at: TEST_TIME,
    }),
    startRun('work-order'),
  );

  expect(state.workOrders.get('work-order')).toMatchObject({
    status: 'in_progress',
    run_started_at: EARLIER_TIME,
    run_ended_at: null,
  });
});
