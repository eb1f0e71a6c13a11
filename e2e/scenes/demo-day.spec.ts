import {buildDemoDay} from '../../dev/seed/demoDay';
import {expect} from '../support';
import {test} from './support/sceneFixtures';

const PRINTED_RECEIPT_QUERY = `SELECT 1 FROM piece_receipt JOIN stop_owner ON stop_id = source_id
  WHERE stop_owner.org_id = $1 AND pdf_path IS NOT NULL`;
const BACKDATE_RUN_QUERY = `UPDATE work_order SET run_started_at = run_started_at - interval '21 minutes'
  WHERE manifest_id IN (SELECT id FROM manifest WHERE driver_id = $1)`;

test.beforeEach(async ({phone, driver, organization}) => {
  const {jokafor, amoreno} = buildDemoDay(new Date());
  await (await organization.addDriver()).assignPlan({...jokafor});
  await driver.assignPlan({...amoreno});
  await phone.signIn(driver);
});

test('a pickup and its delivery', async ({
  page,
  phone,
  driver,
  screens,
  sql,
  captureScene,
}) => {
  await captureScene('manifest', 'WO-20418');
  await screens.pressButtons(/WO-20418/);
  await captureScene('work-order-before-run', 'Start run');
  await screens.pressButtons(/1 · Corvid Supply/);
  await captureScene('stop-arrive', 'Note from dispatch');
  await screens.pressButtons('Arrive');
  await captureScene('stop-start-run-sheet', 'Arrive only');
  await screens.pressButtons('Start run and arrive');

  await phone.scanLabel('NL-4410-1');
  await phone.setVisibleLabel('NL-4410-2');
  await captureScene('stop-scan', '2 of 3 scanned');
  await phone.setVisibleLabel(null);
  await screens.typeCodes('NL-4410-3');
  await screens.pressButtons('Continue');
  await screens.selectOption('L2-Front');
  await captureScene('stop-seats', 'Put 3 pieces in L2-Front');
  await screens.pressButtons('Put 3 pieces in L2-Front', 'Continue');

  await captureScene('stop-paperwork-empty', 'Add signature');
  await screens.scanDocument();
  await screens.pressButtons(/^Add signature/);
  await screens.drawSignature('R. Delgado');
  await captureScene('signature-pad', 'Sign above the line');
  await screens.pressButtons('Done');
  await captureScene(
    'signature-placement',
    page.getByLabel('Signature position'),
  );
  await screens.pressButtons('Stamp');
  await captureScene('stop-paperwork', 'Stamped');
  await screens.pressButtons('Continue');
  await captureScene('stop-outcome', 'How did it go?');
  await screens.pressButtons('Continue');
  await captureScene('stop-confirm', 'Ready to complete');
  await screens.pressButtons('Confirm');

  // A PDF is printed in the current language, which the variants change.
  await expect
    .poll(() => sql(PRINTED_RECEIPT_QUERY, [driver.organizationId]))
    .toHaveLength(1);
  await sql(BACKDATE_RUN_QUERY, [driver.id]);
  await captureScene('work-order', /^0:2\d$/);
  await screens.pressButtons('Show map');
  await captureScene('work-order-map', screens.getButton(/^Stop 5/));
  await screens.pressButtons('Show list', /1 · Corvid Supply/);
  await captureScene('stop-completed', 'Open receipt');
  await screens.pressButtons('Open receipt');
  await captureScene('receipt-pdf', page.getByAltText('PDF page 1'));
  await screens.pressButtons('Back', 'Back', 'Back');
  await captureScene('manifest-in-progress', 'In progress');
  await phone.getTab('Receipts').click();
  await captureScene('receipts', '3 of 3');
  await phone.getTab('Manifest').click();

  await screens.pressButtons('Scan a label');
  await captureScene('label-lookup-idle', 'Which stop is it for?');
  await screens.typeCodes('NL-0000');
  await captureScene('label-lookup-unknown', 'No stop has this label');
  await phone.setVisibleLabel('NL-4410-2');
  await captureScene('label-lookup', /is on 2 stops/);
});

test('a packing order', async ({phone, screens, captureScene}) => {
  await phone.getTab('Packing Orders').click();
  await screens.pressButtons(/PK-3081/);
  await screens.typeCodes('GLV-NIT-M', 'GLV-NIT-M', 'GLV-NIT-M');
  await phone.setVisibleLabel('MSK-L2-50');
  await captureScene('packing-receive', 'Continue with 2 missing');
  await phone.setVisibleLabel(null);
  await screens.pressButtons(/^MSK-L2-50, 1/);
  await captureScene('packing-quantity-sheet', 'Receive all 2');
  await screens.pressButtons('Receive all 2', 'Continue with 1 missing');
  await screens.expectStep('Pack');
  await screens.typeCodes('MSK-L2-50', 'MSK-L2-50', 'MSK-L2-50');
  await captureScene('packing-pack', /is already fully packed/);
  await screens.pressButtons('Short-pack with a reason');
  await screens.selectOption('Not received');
  await captureScene('packing-short-sheet', 'Why is it short?');
  await screens.pressButtons('Short-pack');
  await captureScene('packing-confirm', 'Close as short-packed');
  await screens.pressButtons('Confirm');
  await captureScene('packing-completed', 'Open receipt');
  await screens.pressButtons('Back');
  await phone.updateSettings({isOnline: false});
  await captureScene('packing-list-offline', /^Offline/);
});
