import {
  buildDelivery,
  buildPickup,
  buildWorkOrder,
  expect,
  test,
} from './support';

const JPEG_SIGNATURE = 'ffd8ff';

test('a pickup and its delivery go through all six steps into PostgreSQL and onto the disk', async ({
  phone,
  screens,
  startRun,
  sql,
  readServerFile,
}) => {
  const pickup = buildPickup({pieces: ['PKG-1', 'PKG-2']});
  const delivery = buildDelivery({pickup});
  const stopIds = [pickup.id, delivery.id];
  await startRun(pickup, delivery);

  await screens.arriveAt(pickup);
  await phone.scanLabel('PKG-1');
  await screens.typeCodes(' pkg-2 ');
  await screens.pressButtons('Continue');
  await screens.selectOption('L2-Front');
  await screens.pressButtons('Put 2 pieces in L2-Front', 'Continue');
  await screens.scanDocument();
  await screens.completeStop();

  await screens.arriveAt(delivery);
  await screens.typeCodes('PKG-2', 'PKG-1');
  await screens.expectStep('Paperwork');
  await screens.scanDocument();
  await screens.completeStop();

  await expect(screens.getText('Every stop is closed.')).toBeVisible();
  await expect
    .poll(() =>
      sql(
        `SELECT status, pieces_confirmed, lines->0->>'seat_label' AS seat_label
         FROM stop JOIN piece_receipt ON source_id = stop.id WHERE stop.id = ANY($1) AND arrived_at IS NOT NULL`,
        [stopIds],
      ),
    )
    .toEqual(
      Array(2).fill({
        status: 'completed',
        pieces_confirmed: 2,
        seat_label: 'L2-Front',
      }),
    );
  expect(
    await sql(
      'SELECT target_id, code, method, result FROM scan_event WHERE target_id = ANY($1) ORDER BY at',
      [stopIds],
    ),
  ).toEqual([
    {target_id: pickup.id, code: 'PKG-1', method: 'camera', result: 'accepted'},
    {target_id: pickup.id, code: 'PKG-2', method: 'typed', result: 'accepted'},
    {
      target_id: delivery.id,
      code: 'PKG-2',
      method: 'typed',
      result: 'accepted',
    },
    {
      target_id: delivery.id,
      code: 'PKG-1',
      method: 'typed',
      result: 'accepted',
    },
  ]);
  const pages = await sql<{id: string}>(
    'SELECT unnest(page_paths) AS id FROM paperwork_doc WHERE stop_id = ANY($1)',
    [stopIds],
  );
  const files = await Promise.all(pages.map(({id}) => readServerFile(id)));
  expect(files.map(bytes => bytes.toString('hex', 0, 3))).toEqual([
    JPEG_SIGNATURE,
    JPEG_SIGNATURE,
  ]);
});

test('a signed one-piece delivery takes seven taps from the next-stop card back to Work Order', async ({
  page,
  phone,
  driver,
  screens,
  sql,
}) => {
  const delivery = buildDelivery();
  const nextDelivery = buildDelivery({
    name: 'Orchard Market',
    pieces: ['PKG-2'],
  });
  await driver.assignPlan({
    workOrders: [buildWorkOrder({stops: [delivery, nextDelivery]})],
  });
  await sql(
    'UPDATE piece SET seat_id = (SELECT id FROM package_seat WHERE org_id = $2 LIMIT 1) WHERE stop_id = $1',
    [delivery.id, driver.organizationId],
  );
  await phone.signIn(driver);
  await screens.pressButtons(/WO-1001/);
  await screens.startRun();
  const tapCounter = await page.evaluateHandle(() => {
    const counter = {count: 0};
    const countTap = ({target}: Event) => {
      counter.count += Number(
        !(target as Element).closest('[aria-label="Signature pad"]'),
      );
    };
    addEventListener('pointerdown', countTap, {capture: true});
    return counter;
  });

  await screens.pressButtons('Arrive');
  await phone.scanLabel('PKG-1');
  await screens.pressButtons(/^Add signature/);
  await screens.drawSignature('J. Okafor');
  await screens.pressButtons(
    'Done',
    'Stamp',
    'Continue',
    'Continue',
    'Confirm',
  );

  await expect(screens.getText('Next · Stop 2 · Delivery')).toBeVisible();
  expect(await tapCounter.jsonValue()).toEqual({count: 7});
  await expect
    .poll(() =>
      sql(
        'SELECT status, stamped, signer_name FROM stop JOIN paperwork_doc ON stop_id = stop.id WHERE stop.id = $1',
        [delivery.id],
      ),
    )
    .toEqual([{status: 'completed', stamped: true, signer_name: 'J. Okafor'}]);
});

test('an assigned seat shows on the piece and on the closed stop', async ({
  page,
  screens,
  startRun,
  sql,
}) => {
  const pickup = buildPickup();
  await startRun(pickup);
  await screens.arriveAt(pickup);
  await screens.typeCodes('PKG-1');
  await screens.pressButtons('Continue');
  await expect(screens.getButton('Choose a seat for 1 piece')).toBeDisabled();

  await screens.selectOption('L2-Front');
  await screens.pressButtons('Put 1 piece in L2-Front');

  await expect(page.getByRole('checkbox', {name: /PKG-1/})).toContainText(
    'L2-Front',
  );
  await expect
    .poll(() =>
      sql(
        'SELECT label FROM piece JOIN package_seat ON package_seat.id = seat_id WHERE stop_id = $1',
        [pickup.id],
      ),
    )
    .toEqual([{label: 'L2-Front'}]);
  await screens.pressButtons('Continue', 'Continue without paperwork');
  await screens.selectOption('Partial');
  await screens.pressButtons('Continue', 'Confirm');
  await screens.getStopRow(pickup).click();
  await expect(screens.getButton('Open receipt')).toBeVisible();
  await expect(screens.getText('L2-Front')).toBeAttached();
});

test('a seat over its capacity warns and is allowed', async ({
  screens,
  startRun,
}) => {
  const pickup = buildPickup({pieces: ['A', 'B', 'C']});
  await startRun(pickup);
  await screens.arriveAt(pickup);
  await screens.typeCodes('A', 'B', 'C');
  await screens.pressButtons('Continue');

  await screens.selectOption('Floor');
  await expect(screens.getText(/^Floor holds 2/)).toBeVisible();
  await screens.pressButtons('Put 3 pieces in Floor');

  await expect(screens.getText('Full · 3 of 2')).toBeVisible();
});

test('after process death offline, the flow resumes with its scans, seats and pages', async ({
  phone,
  screens,
  startRun,
}) => {
  const pickup = buildPickup();
  await startRun(pickup);
  await phone.updateSettings({isOnline: false});
  await screens.arriveAt(pickup);
  await screens.typeCodes('PKG-1');
  await screens.pressButtons('Continue');
  await screens.selectOption('L2-Front');
  await screens.pressButtons('Put 1 piece in L2-Front', 'Continue');
  await screens.scanDocument();

  await phone.launch();
  await screens.pressButtons(/WO-1001/, 'Continue stop');

  await screens.expectStep('Paperwork');
  await expect(screens.getButton('Convert to PDF')).toBeVisible();
  await screens.openStep('Scan');
  await expect(screens.getButton(/^Scanned PKG-1/)).toContainText('L2-Front');
});

test('removing the open stop returns to Work Order and keeps its draft paperwork', async ({
  screens,
  startRun,
  sql,
}) => {
  const delivery = buildDelivery();
  await startRun(delivery, buildPickup());
  await screens.arriveAt(delivery);
  await screens.pressButtons('Continue with 1 missing');
  await screens.scanDocument();

  await sql('UPDATE stop SET removed_at = now() WHERE id = $1', [delivery.id]);

  await expect(screens.getText('Stop changed by dispatch')).toBeVisible();
  await expect(screens.getButton('End run')).toBeVisible();
  await expect(screens.getStopRow(delivery)).toBeHidden();
  await expect
    .poll(() =>
      sql(
        'SELECT cardinality(page_paths) AS page_count FROM paperwork_doc WHERE stop_id = $1',
        [delivery.id],
      ),
    )
    .toEqual([{page_count: 1}]);
});
