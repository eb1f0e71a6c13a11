import {buildDelivery, expect, test} from './support';

const STOP_STATUS_QUERY =
  'SELECT status, refusal_reason FROM stop WHERE id = $1';

test('a refusal needs a reason and leaves the delivered count unchanged', async ({
  screens,
  startRun,
  sql,
}) => {
  const delivery = buildDelivery();
  await startRun(delivery);
  await screens.arriveAt(delivery);
  await screens.skipToOutcome();
  await screens.selectOption('Refused');

  await expect(screens.getButton('Mark refused')).toBeDisabled();
  await screens.getField('Add details').fill('Damaged');
  await screens.pressButtons('Mark refused', 'Confirm');

  await expect(screens.getStopRow(delivery)).toContainText('Refused');
  await screens.pressButtons('Back');
  await expect(screens.getText('0 delivered · 1 refused')).toBeVisible();
  await expect
    .poll(() => sql(STOP_STATUS_QUERY, [delivery.id]))
    .toEqual([{status: 'refused', refusal_reason: 'Damaged'}]);
});

test('Completed is locked and says what is missing', async ({
  page,
  screens,
  startRun,
}) => {
  const delivery = buildDelivery();
  await startRun(delivery);
  await screens.arriveAt(delivery);

  await screens.skipToOutcome();

  await expect(
    page.getByRole('radio', {
      name: 'Completed Scan 1 more piece and add paperwork first',
    }),
  ).toBeDisabled();
  await expect(screens.getButton('Choose an outcome')).toBeDisabled();
});

test('a double tap on Confirm creates one receipt', async ({
  screens,
  startRun,
  sql,
  driver,
}) => {
  const delivery = buildDelivery();
  await startRun(delivery);
  await screens.arriveAt(delivery);
  await screens.skipToOutcome();
  await screens.selectOption('Partial');
  await screens.pressButtons('Continue');

  await screens.getButton('Confirm').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });

  await expect(screens.getStopRow(delivery)).toContainText('Partial');
  await expect
    .poll(() =>
      sql(
        'SELECT pieces_confirmed FROM piece_receipt WHERE source_id = $1 AND pdf_path IS NOT NULL',
        [delivery.id],
      ),
    )
    .toEqual([{pieces_confirmed: 0}]);
  expect(
    await sql('SELECT 1 FROM outbox_conflict WHERE driver_id = $1', [
      driver.id,
    ]),
  ).toEqual([]);
});
