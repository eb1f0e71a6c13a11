import dayjs from 'dayjs';
import {
  buildDelivery,
  buildLargeDay,
  buildPickup,
  expect,
  test,
} from './support';

test.describe('run', () => {
  test('the run time shows 0:02 after two minutes, and End run freezes it', async ({
    page,
    openWorkOrder,
    screens,
  }) => {
    await page.clock.install();
    await openWorkOrder();
    await screens.startRun();

    await page.clock.fastForward('02:00');
    await expect(page.getByLabel('Elapsed 0:02')).toBeVisible();
    await screens.endRun();
    await page.clock.fastForward('10:00');

    await expect(page.getByLabel('Elapsed 0:02')).toBeVisible();
  });

  test('the run time turns amber over plan', async ({
    page,
    openWorkOrder,
    screens,
  }) => {
    await page.clock.install();
    await openWorkOrder({planned_minutes: 1});
    await screens.startRun();

    await page.clock.fastForward('02:00');

    await expect(page.getByLabel('Over plan').getByText('0:02')).toHaveCSS(
      'color',
      'rgb(112, 69, 0)',
    );
  });

  test('the server stores the times and positions of a run', async ({
    openWorkOrder,
    sql,
    screens,
  }) => {
    const workOrderId = await openWorkOrder();

    await screens.startRun();
    await screens.endRun();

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

  test('End run warns about open stops', async ({
    page,
    openWorkOrder,
    screens,
  }) => {
    await openWorkOrder({stops: [buildDelivery(), buildDelivery()]});
    await screens.startRun();

    await screens.pressButtons('End run');

    await expect(page.getByRole('dialog')).toContainText(
      '2 stops are still open',
    );
  });

  test('an ended run can be resumed', async ({openWorkOrder, screens}) => {
    await openWorkOrder();
    await screens.startRun();
    await screens.endRun();

    await screens.pressButtons('Resume run');

    await expect(screens.getButton('End run')).toBeVisible();
  });

  test('a run starts with a banner and no position after a denial', async ({
    page,
    phone,
    openWorkOrder,
    sql,
    screens,
  }) => {
    await phone.launch();
    await phone.updateSettings({
      locationPermission: 'requestable',
      promptResult: 'blocked',
    });
    const workOrderId = await openWorkOrder();

    await screens.startRun();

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
    screens,
  }) => {
    const pickup = buildPickup();

    await openWorkOrder({stops: [buildDelivery({pickup}), pickup]});

    await expect(screens.getStopRows().first()).toContainText(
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
      openWorkOrder,
      sql,
      screens,
    }) => {
      const pickup = buildPickup();
      await openWorkOrder({stops: [pickup, buildDelivery({pickup})]});

      await sql(`UPDATE stop SET ${assignment} WHERE id = $1`, [pickup.id]);

      await expect(
        screens.getStopRows().filter({hasText: 'Mercer Dental'}),
      ).toContainText(`Pickup ${outcome} – contact dispatch`);
    });
  }

  test('closing and missed windows are flagged', async ({
    page,
    openWorkOrder,
    screens,
  }) => {
    const buildStopDueIn = (minutes: number) =>
      buildDelivery({window_end: dayjs().add(minutes, 'minute').toISOString()});

    await openWorkOrder({stops: [buildStopDueIn(-20), buildStopDueIn(20)]});

    await expect(page.getByRole('alert')).toContainText('Window missed by');
    await expect(screens.getStopRows().last()).toContainText(
      'Window closes in',
    );
  });

  test('Navigate hands the next stop to the maps app', async ({
    phone,
    openWorkOrder,
    screens,
  }) => {
    await openWorkOrder({stops: [buildDelivery({address: '9 Orchard Ln'})]});

    await screens.pressButtons('Navigate');

    expect(await phone.getExternalAppCalls()).toMatchObject([
      {destination: {address: '9 Orchard Ln'}},
    ]);
  });

  test("Call dials the next stop's contact", async ({
    phone,
    screens,
    openWorkOrder,
  }) => {
    await openWorkOrder({stops: [buildDelivery({contact_phone: '555 0142'})]});

    await screens.pressButtons('Call');

    expect(await phone.getExternalAppCalls()).toMatchObject([
      {phoneNumber: '555 0142'},
    ]);
  });

  test('Arrive records the arrival and opens the Scan step', async ({
    page,
    openWorkOrder,
    sql,
    screens,
  }) => {
    const stop = buildDelivery();
    await openWorkOrder({stops: [stop]});
    await screens.startRun();

    await screens.pressButtons('Arrive');

    await expect(page.getByLabel('Type code')).toBeVisible();
    await expect
      .poll(() => sql('SELECT status FROM stop WHERE id = $1', [stop.id]))
      .toEqual([{status: 'arrived'}]);
  });

  test('search finds a stop far down the list by its code', async ({
    page,
    openWorkOrder,
    screens,
  }) => {
    await openWorkOrder({stops: buildLargeDay(150).workOrders[0]?.stops});

    await screens.pressButtons('Search stops');
    await page.getByRole('textbox').fill('bulk-148-2');

    await expect(screens.getStopRows()).toHaveText([/148 · /]);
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
    screens,
  }) => {
    await openWorkOrder({
      stops: [buildPickup(), buildDelivery({lat: 41.9, lng: -87.7})],
    });
    await screens.pressButtons('Show map');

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
      screens,
    }) => {
      await phone.launch();
      await phone.updateSettings({mapState});
      await openWorkOrder({stops: [buildDelivery(coordinates)]});

      await screens.pressButtons('Show map');
      await expect(page.getByText(message)).toBeVisible();
      await screens.pressButtons('Show list');

      await expect(screens.getStopRows()).toHaveCount(1);
    });
  }
});
