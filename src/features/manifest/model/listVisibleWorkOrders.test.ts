import {
  buildStop,
  buildWorkOrder,
  buildWorkState,
} from '../../../../dev/testing/builders';
import {listVisibleWorkOrders} from './listVisibleWorkOrders';

const TODAY = '2027-01-11';

function isVisible({date, status = 'open', stopStatus = 'pending', run = {}}) {
  const state = buildWorkState({
    manifests: [{id: 'manifest', date, status}],
    work_orders: [buildWorkOrder(run)],
    stops: [buildStop({status: stopStatus})],
  });
  return listVisibleWorkOrders(state, TODAY).length === 1;
}

test.each([
  [
    'of today, even when closed',
    {date: TODAY, status: 'closed', stopStatus: 'completed'},
  ],
  ['of 7 days ago with an open stop', {date: '2027-01-04'}],
  [
    'of any date with a run in progress',
    {date: '2026-12-01', status: 'closed', run: {status: 'in_progress'}},
  ],
  [
    'whose overnight run ended today',
    {
      date: '2027-01-10',
      stopStatus: 'completed',
      run: {
        status: 'completed',
        run_ended_at: new Date(2027, 0, 11, 6).toISOString(),
      },
    },
  ],
])('shows a manifest %s', (_name, manifest) => {
  expect(isVisible(manifest)).toBe(true);
});

test.each([
  ['of tomorrow', {date: '2027-01-12'}],
  ['of 8 days ago', {date: '2027-01-03'}],
  [
    'of yesterday without open stops',
    {date: '2027-01-10', stopStatus: 'refused'},
  ],
  ['of yesterday that dispatch closed', {date: '2027-01-10', status: 'closed'}],
])('hides a manifest %s', (_name, manifest) => {
  expect(isVisible(manifest)).toBe(false);
});

test('orders by day, newest first, and then by seq', () => {
  const workOrders = [
    buildWorkOrder({
      id: 'yesterday',
      manifest_id: 'earlier',
      status: 'in_progress',
    }),
    buildWorkOrder({id: 'second', seq: 2}),
    buildWorkOrder({id: 'first', seq: 1}),
  ];
  const state = buildWorkState({
    manifests: [
      {id: 'earlier', date: '2027-01-10', status: 'open'},
      {id: 'manifest', date: TODAY, status: 'open'},
    ],
    work_orders: workOrders,
  });

  expect(listVisibleWorkOrders(state, TODAY).map(({id}) => id)).toEqual([
    'first',
    'second',
    'yesterday',
  ]);
});
