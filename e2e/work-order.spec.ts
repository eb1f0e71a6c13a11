import type {Page} from '@playwright/test';
import dayjs from 'dayjs';
import {
  buildDelivery,
  buildLargeDay,
  buildPickup,
  buildWorkOrder,
  expect,
  test as baseTest,
} from './support';

type WorkOrderInput = Parameters<typeof buildWorkOrder>[0];

const test = baseTest.extend<{
  /** Assigns one work order, signs in and opens it. Resolves its id. */
  openWorkOrder(input?: WorkOrderInput): Promise<string>;
}>({
  openWorkOrder: ({page, phone, driver}, use) =>
    use(async input => {
      const workOrder = buildWorkOrder(input);
      await driver.assignPlan({workOrders: [workOrder]});
      await phone.signIn(driver);
      await page.getByText(workOrder.number).click();
      return workOrder.id;
    }),
});

const getButton = (page: Page, name: string) =>
  page.getByRole('button', {name, exact: true});
const getStopRows = (page: Page) => page.getByRole('button', {name: /\d+ · /});

async function startRun(page: Page) {
  await getButton(page, 'Start run').click();
  await expect(getButton(page, 'End run')).toBeVisible();
}

async function endRun(page: Page) {
  await getButton(page, 'End run').click();
  await page.getByRole('dialog').getByRole('button', {name: 'End run'}).click();
  await expect(getButton(page, 'Resume run')).toBeVisible();
}

test.describe('run', () => {
  test('the run time shows 0:02 after two minutes, and End run freezes it', async ({
    page,
    openWorkOrder,
  }) => {
    await page.clock.install();
    await openWorkOrder();
    await startRun(page);

    await page.clock.fastForward('02:00');
    await expect(page.getByLabel('Elapsed 0:02')).toBeVisible();
    await endRun(page);
    await page.clock.fastForward('10:00');

    await expect(page.getByLabel('Elapsed 0:02')).toBeVisible();
  });

  test('the run time turns amber over plan', async ({page, openWorkOrder}) => {
    await page.clock.install();
    await openWorkOrder({planned_minutes: 1});
    await startRun(page);

    await page.clock.fastForward('02:00');

    await expect(page.getByLabel('Over plan').getByText('0:02')).toHaveCSS(
      'color',
      'rgb(112, 69, 0)',
    );
  });

  test('the server stores the times and positions of a run', async ({
    page,
    openWorkOrder,
    sql,
  }) => {
    const workOrderId = await openWorkOrder();

    await startRun(page);
    await endRun(page);

    await expect
      .poll(() =>
        sql(
          'SELECT status, run_started_at, run_ended_at, run_start_lat, run_end_lat FROM work_order WHERE id = $1',
          [workOrderId],
        ),
      )
      .toEqual([
        {
          status: 'completed',
          run_started_at: expect.any(Date),
          run_ended_at: expect.any(Date),
          run_start_lat: expect.any(Number),
          run_end_lat: expect.any(Number),
        },
      ]);
  });

  test('End run warns about open stops', async ({page, openWorkOrder}) => {
    await openWorkOrder({stops: [buildDelivery(), buildDelivery()]});
    await startRun(page);

    await getButton(page, 'End run').click();

    await expect(page.getByRole('dialog')).toContainText(
      '2 stops are still open',
    );
  });

  test('an ended run can be resumed', async ({page, openWorkOrder}) => {
    await openWorkOrder();
    await startRun(page);
    await endRun(page);

    await getButton(page, 'Resume run').click();

    await expect(getButton(page, 'End run')).toBeVisible();
  });

  test('a run starts with a banner and no position after a denial', async ({
    page,
    phone,
    openWorkOrder,
    sql,
  }) => {
    await phone.launch();
    await phone.updateSettings({
      locationPermission: 'requestable',
      promptResult: 'blocked',
    });
    const workOrderId = await openWorkOrder();

    await startRun(page);

    await expect(page.getByText('Location is off.')).toBeVisible();
    await expect
      .poll(() =>
        sql('SELECT status, run_start_lat FROM work_order WHERE id = $1', [
          workOrderId,
        ]),
      )
      .toEqual([{status: 'in_progress', run_start_lat: null}]);
  });
});

test.describe('stops', () => {
  test('a held delivery names its pickup and is not the next stop', async ({
    page,
    openWorkOrder,
  }) => {
    const pickup = buildPickup();

    await openWorkOrder({stops: [buildDelivery({pickup}), pickup]});

    await expect(getStopRows(page).first()).toContainText(
      'Waiting for pickup #2',
    );
    await expect(page.getByText('Next · Stop 2 · Pickup')).toBeVisible();
  });

  for (const [outcome, assignment] of [
    [
      'refused',
      "status = 'refused', refusal_reason = 'Closed', closed_at = now()",
    ],
    ['removed', 'removed_at = now()'],
  ]) {
    test(`a delivery whose pickup is ${outcome} refers to dispatch`, async ({
      page,
      openWorkOrder,
      sql,
    }) => {
      const pickup = buildPickup();
      await openWorkOrder({stops: [pickup, buildDelivery({pickup})]});

      await sql(`UPDATE stop SET ${assignment} WHERE id = $1`, [pickup.id]);

      await expect(
        getStopRows(page).filter({hasText: 'Mercer Dental'}),
      ).toContainText(`Pickup ${outcome} – contact dispatch`);
    });
  }

  test('closing and missed windows are flagged', async ({
    page,
    openWorkOrder,
  }) => {
    const buildStopDueIn = (minutes: number) =>
      buildDelivery({window_end: dayjs().add(minutes, 'minute').toISOString()});

    await openWorkOrder({stops: [buildStopDueIn(-20), buildStopDueIn(20)]});

    await expect(page.getByRole('alert')).toContainText('Window missed by');
    await expect(getStopRows(page).last()).toContainText('Window closes in');
  });

  test('Navigate hands the next stop to the maps app', async ({
    page,
    phone,
    openWorkOrder,
  }) => {
    await openWorkOrder({stops: [buildDelivery({address: '9 Orchard Ln'})]});

    await getButton(page, 'Navigate').click();

    expect(await phone.getExternalAppCalls()).toMatchObject([
      {destination: {address: '9 Orchard Ln'}},
    ]);
  });

  test("Call dials the next stop's contact", async ({
    page,
    phone,
    openWorkOrder,
  }) => {
    await openWorkOrder({stops: [buildDelivery({contact_phone: '555 0142'})]});

    await getButton(page, 'Call').click();

    expect(await phone.getExternalAppCalls()).toMatchObject([
      {phoneNumber: '555 0142'},
    ]);
  });

  test('Arrive records the arrival and opens the Scan step', async ({
    page,
    openWorkOrder,
    sql,
  }) => {
    const stop = buildDelivery();
    await openWorkOrder({stops: [stop]});
    await startRun(page);

    await getButton(page, 'Arrive').click();

    await expect(page.getByLabel('Type code')).toBeVisible();
    await expect
      .poll(() => sql('SELECT status FROM stop WHERE id = $1', [stop.id]))
      .toEqual([{status: 'arrived'}]);
  });

  test('search finds a stop far down the list by its code', async ({
    page,
    openWorkOrder,
  }) => {
    await openWorkOrder({stops: buildLargeDay(150).workOrders[0]?.stops});

    await getButton(page, 'Search stops').click();
    await page.getByRole('textbox').fill('bulk-148-2');

    await expect(getStopRows(page)).toHaveText([/148 · /]);
  });

  test('the screen leaves when dispatch removes the work order', async ({
    page,
    openWorkOrder,
    sql,
  }) => {
    const workOrderId = await openWorkOrder();

    await sql('UPDATE work_order SET removed_at = now() WHERE id = $1', [
      workOrderId,
    ]);

    await expect(
      page.getByText('Work order changed by dispatch'),
    ).toBeVisible();
    await expect(page.getByText('No work assigned today.')).toBeVisible();
  });
});

test.describe('map', () => {
  test("a pressed marker shows its stop's card", async ({
    page,
    openWorkOrder,
  }) => {
    await openWorkOrder({
      stops: [buildPickup(), buildDelivery({lat: 41.9, lng: -87.7})],
    });
    await getButton(page, 'Show map').click();

    await page.getByLabel('Stop 2 · Mercer Dental').click();

    await expect(page.getByText('410 Mercer St')).toBeVisible();
  });

  for (const [mapState, coordinates, message] of [
    ['unconfigured', {}, 'This version of the app has no map.'],
    ['failing', {}, "The map couldn't load."],
    ['working', {lat: null, lng: null}, 'These stops have no map positions.'],
  ] as const) {
    test(`the list still works after "${message}"`, async ({
      page,
      phone,
      openWorkOrder,
    }) => {
      await phone.launch();
      await phone.updateSettings({mapState});
      await openWorkOrder({stops: [buildDelivery(coordinates)]});

      await getButton(page, 'Show map').click();
      await expect(page.getByText(message)).toBeVisible();
      await getButton(page, 'Show list').click();

      await expect(getStopRows(page)).toHaveCount(1);
    });
  }
});
