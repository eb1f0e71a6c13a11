import dayjs from 'dayjs';
import {
  buildDelivery,
  buildLargeDay,
  buildPickup,
  buildWorkOrder,
} from '../support';
import {LONG_TEXT_STOP} from './support/longText';
import {test} from './support/sceneFixtures';

const buildWindow = (minutesUntilEnd: number) => ({
  window_start: dayjs()
    .add(minutesUntilEnd - 60, 'minute')
    .toISOString(),
  window_end: dayjs().add(minutesUntilEnd, 'minute').toISOString(),
});

const START_RUN_QUERY = `UPDATE work_order SET status = 'in_progress',
  run_started_at = now() - interval '132 minutes' WHERE id = $1`;

test('a late run with exceptions', async ({
  page,
  phone,
  driver,
  screens,
  sql,
  captureScene,
  captureToast,
}) => {
  const refusedPickup = buildPickup();
  const openPickup = buildPickup({name: null, ...buildWindow(-15)});
  const nextStop = buildDelivery({...LONG_TEXT_STOP, ...buildWindow(12)});
  const blockedStop = buildDelivery({pickup: refusedPickup});
  const heldStop = buildDelivery({name: 'Westgate Labs', pickup: openPickup});
  const workOrder = buildWorkOrder({
    stops: [refusedPickup, nextStop, blockedStop, openPickup, heldStop],
  });
  await driver.assignPlan({workOrders: [workOrder]});
  await driver.assignPlan({
    date: dayjs().subtract(1, 'day').format('YYYY-MM-DD'),
    workOrders: [buildWorkOrder({number: 'WO-2027-000184-NORTH-EXPRESS'})],
  });
  await sql(START_RUN_QUERY, [workOrder.id]);
  await sql(
    "UPDATE stop SET status = 'refused', refusal_reason = 'Closed', closed_at = now() WHERE id = $1",
    [refusedPickup.id],
  );
  await phone.signIn(driver);

  await captureScene('manifest-over-plan', '2:12 of 2:00 planned');
  await screens.selectOption('Line haul');
  await captureScene('manifest-no-matches', 'No line hauls today.');
  await screens.pressButtons('Show all work', /WO-1001/);
  await captureScene('work-order-over-plan', 'Over plan');
  await screens.getStopRow(heldStop).scrollIntoViewIfNeeded();
  await captureScene('work-order-exceptions', 'Waiting for pickup #4');
  await screens.getStopRow(heldStop).click();
  await captureScene('stop-held', /scanning stays locked/);
  await screens.pressButtons('Back');
  await screens.getStopRow(blockedStop).click();
  await captureScene('stop-pickup-refused', 'Call dispatch');
  await screens.pressButtons('Back');

  await phone.updateSettings({position: 'farAway'});
  await screens.getStopRow(nextStop).click();
  await captureScene('stop-far-away', /from this stop/);
  await sql('UPDATE stop SET removed_at = now() WHERE id = $1', [nextStop.id]);
  await captureToast('stop-changed-by-dispatch', 'Stop changed by dispatch');

  await phone.updateSettings({locationPermission: 'blocked'});
  await page.mouse.wheel(0, -2000);
  await captureScene('work-order-location-denied', /^Location is off/);
  await screens.pressButtons('End run');
  await captureScene('work-order-end-run-sheet', 'End this run?');
  await page.getByRole('dialog').getByText('End run').click();
  await captureScene('work-order-ended', 'Resume run');
  await phone.updateSettings({isDiskFull: true});
  await screens.pressButtons('Resume run');
  await captureToast('save-failed', /^Couldn't save that/);
});

test('a run of 150 stops', async ({
  page,
  phone,
  driver,
  screens,
  sql,
  captureScene,
}) => {
  const {workOrders} = await driver.assignPlan(buildLargeDay(150));
  const workOrderId = workOrders[0]?.id;
  await sql(START_RUN_QUERY, [workOrderId]);
  await sql(
    "UPDATE stop SET status = 'completed', closed_at = now() WHERE work_order_id = $1 AND seq < 38",
    [workOrderId],
  );
  await phone.signIn(driver);

  await screens.pressButtons(/WO-150/);
  await captureScene('work-order-150-stops', /earlier stops/);
  await screens.pressButtons('Search stops');
  await page.getByRole('textbox').fill('orchard');
  await captureScene('work-order-search', '5 · Orchard Market 5');
  await page.getByRole('textbox').fill('zebra');
  await captureScene('work-order-search-empty', 'No stops match');
  await screens.pressButtons('Close search');

  await screens.pressButtons('Show map');
  await captureScene(
    'work-order-map-150-stops',
    screens.getButton(/^Stop 150/),
  );
  await screens.pressButtons('Show list');
  await phone.updateSettings({mapState: 'failing'});
  await screens.pressButtons('Show map');
  await captureScene('work-order-map-failed', /^The map couldn't load/);
  await screens.pressButtons('Show list');
  await phone.updateSettings({mapState: 'unconfigured'});
  await screens.pressButtons('Show map');
  await captureScene('work-order-map-unconfigured', /has no map/);
});
