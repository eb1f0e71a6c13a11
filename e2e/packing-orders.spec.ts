import {expect, test} from './support';

const RECEIPT_QUERY = `SELECT status, short_pack_reason, pieces_expected, pieces_confirmed
  FROM packing_order JOIN piece_receipt ON source_id = packing_order.id WHERE packing_order.id = $1`;

test('without orders the tab shows its empty state', async ({
  phone,
  driver,
  screens,
}) => {
  await phone.signIn(driver);

  await phone.getTab('Packing Orders').click();

  await expect(screens.getText('No packing orders.')).toBeVisible();
});

test('Complete stays disabled until all three lines are packed, and then creates a receipt', async ({
  phone,
  screens,
  openPackingOrder,
  sql,
}) => {
  const orderId = await openPackingOrder();
  await phone.scanLabel('GLV-M');
  await screens.typeCodes('glv-m', 'MSK-20');
  await screens.pressButtons(/^SAL-500, 0/, 'Receive all 12', 'Start packing');

  await expect(screens.getButton('Complete · 15 left to pack')).toBeDisabled();
  await screens.typeCodes('GLV-M', 'GLV-M', 'GLV-M');
  await expect(screens.getText('GLV-M is already fully packed')).toBeVisible();
  await screens.pressButtons(/^SAL-500, 0/);
  await screens.getField('Quantity packed').fill('12');
  await screens.pressButtons('Save');
  await expect(screens.getButton('Complete · 1 left to pack')).toBeDisabled();
  await screens.pressButtons('One more MSK-20', 'Complete', 'Confirm');

  await expect(screens.getButton('Open receipt')).toBeEnabled();
  await expect
    .poll(() => sql(RECEIPT_QUERY, [orderId]))
    .toEqual([
      {
        status: 'completed',
        short_pack_reason: null,
        pieces_expected: 15,
        pieces_confirmed: 15,
      },
    ]);
});

test('a short-pack needs a reason and carries its paperwork', async ({
  screens,
  openPackingOrder,
  sql,
}) => {
  const orderId = await openPackingOrder();
  await screens.typeCodes('MSK-20');
  await screens.pressButtons('Continue with 14 missing');
  await screens.expectStep('Pack');
  await screens.pressButtons('One more MSK-20');

  await screens.pressButtons('Short-pack with a reason');
  await expect(screens.getButton('Short-pack')).toBeDisabled();
  await screens.selectOption('Not received');
  await screens.pressButtons('Short-pack');
  await screens.scanDocument();
  await screens.pressButtons('Confirm');

  await expect
    .poll(() => sql(RECEIPT_QUERY, [orderId]))
    .toEqual([
      {
        status: 'completed',
        short_pack_reason: 'Not received',
        pieces_expected: 15,
        pieces_confirmed: 1,
      },
    ]);
  expect(
    await sql('SELECT id FROM paperwork_doc WHERE packing_order_id = $1', [
      orderId,
    ]),
  ).toHaveLength(1);
});

test('a typed quantity above the expected one names the range and saves nothing', async ({
  screens,
  openPackingOrder,
  sql,
}) => {
  const orderId = await openPackingOrder();
  await screens.pressButtons(/^SAL-500, 0/);

  await screens.getField('Quantity received').fill('13');

  await expect(
    screens.getText('Type a whole number from 0 to 12.'),
  ).toBeVisible();
  await expect(screens.getButton('Save')).toBeDisabled();
  expect(
    await sql('SELECT status FROM packing_order WHERE id = $1', [orderId]),
  ).toEqual([{status: 'assigned'}]);
});

test('removing the open order returns to the list', async ({
  screens,
  openPackingOrder,
  sql,
}) => {
  const orderId = await openPackingOrder();
  await sql('UPDATE packing_order SET removed_at = now() WHERE id = $1', [
    orderId,
  ]);

  await expect(
    screens.getText('Packing order changed by dispatch'),
  ).toBeVisible();
  await expect(screens.getText('No packing orders.')).toBeVisible();
});
