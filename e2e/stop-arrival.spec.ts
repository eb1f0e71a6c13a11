import {buildDelivery, buildPickup, expect, test} from './support';

test.describe('hold', () => {
  test('a delivery is locked until its pickup is completed', async ({
    page,
    screens,
    startRun,
  }) => {
    const pickup = buildPickup({pieces: []});
    const delivery = buildDelivery({pickup, pieces: ['PKG-1']});
    await startRun(pickup, delivery);

    await screens.getStopRow(delivery).click();
    await screens.expectStep('Arrive');
    await screens.pressButtons('Arrive');
    await expect(screens.getText('Waiting for pickup #1')).toBeVisible();
    await expect(screens.getButton('Scanning is locked')).toBeDisabled();
    await expect(page.getByRole('tab', {name: 'Scan'})).toBeDisabled();
    await expect(screens.getButton("Can't complete this stop")).toBeHidden();

    await screens.pressButtons('Back');
    await screens.arriveAt(pickup);
    await screens.pressButtons('Continue');
    await screens.scanDocument();
    await screens.completeStop();
    await screens.getStopRow(delivery).click();

    await expect(screens.getCodeField()).toBeVisible();
  });

  test('a refused pickup leaves its delivery held and offers to call dispatch', async ({
    phone,
    screens,
    startRun,
  }) => {
    const pickup = buildPickup();
    const delivery = buildDelivery({pickup});
    await startRun(pickup, delivery);
    await screens.getStopRow(pickup).click();
    await screens.refuseStop('Closed');

    await screens.getStopRow(delivery).click();
    await screens.expectStep('Arrive');
    await screens.pressButtons('Call dispatch');

    await expect(
      screens.getText('Pickup refused – contact dispatch'),
    ).toBeVisible();
    expect(JSON.stringify(await phone.getExternalAppCalls())).toContain(
      '+1 312 555 0100',
    );
  });

  test('removing the pickup shows on its open delivery', async ({
    screens,
    startRun,
    sql,
  }) => {
    const pickup = buildPickup();
    const delivery = buildDelivery({pickup});
    await startRun(pickup, delivery);
    await screens.getStopRow(delivery).click();

    await sql('UPDATE stop SET removed_at = now() WHERE id = $1', [pickup.id]);

    await expect(
      screens.getText('Pickup removed – contact dispatch'),
    ).toBeVisible();
  });

  test('a piece that a partial pickup left behind shows Not picked up', async ({
    screens,
    startRun,
  }) => {
    const pickup = buildPickup();
    const delivery = buildDelivery({pickup});
    await startRun(pickup, delivery);
    await screens.arriveAt(pickup);
    await screens.skipToOutcome();
    await screens.selectOption('Partial');
    await screens.pressButtons('Continue', 'Confirm');

    await screens.arriveAt(delivery);

    await expect(screens.getText('Not picked up')).toBeVisible();
  });
});

test.describe('arrival', () => {
  test.use({
    previewSettings: {position: {lat: 41.9, lng: -87.6298, accuracyMeters: 10}},
  });

  test('far from the stop, Arrive warns and still records the position', async ({
    screens,
    startRun,
    sql,
  }) => {
    const delivery = buildDelivery();
    await startRun(delivery);
    await screens.getStopRow(delivery).click();

    await expect(
      screens.getText(/^You are 1\.5\smi from this stop/),
    ).toBeVisible();
    await screens.pressButtons('Arrive');

    await expect
      .poll(() =>
        sql('SELECT status, arrival_lat FROM stop WHERE id = $1', [
          delivery.id,
        ]),
      )
      .toEqual([{status: 'arrived', arrival_lat: 41.9}]);
  });

  test('Arrive before the run offers to start it', async ({
    openWorkOrder,
    screens,
    sql,
  }) => {
    const workOrderId = await openWorkOrder();

    await screens.pressButtons('Arrive', 'Start run and arrive');

    await screens.expectStep('Scan');
    await expect
      .poll(() =>
        sql('SELECT status FROM work_order WHERE id = $1', [workOrderId]),
      )
      .toEqual([{status: 'in_progress'}]);
  });
});
