import type {Page} from '@playwright/test';
import dayjs from 'dayjs';
import {
  buildDelivery,
  buildPickup,
  buildWorkOrder,
  expect,
  test,
} from './support';

const getCards = (page: Page) => page.getByRole('button', {name: /planned$/});

test('the Line haul chip shows 1 of 3 work orders', async ({
  page,
  phone,
  driver,
}) => {
  await driver.assignPlan({
    workOrders: [
      buildWorkOrder({number: 'WO-1'}),
      buildWorkOrder({number: 'WO-2'}),
      buildWorkOrder({number: 'LH-3', kind: 'line_haul'}),
    ],
  });
  await phone.signIn(driver);
  await expect(getCards(page)).toHaveCount(3);

  await page.getByRole('radio', {name: 'Line haul'}).click();

  await expect(getCards(page)).toHaveText([/LH-3/]);
});

test('a filter without matches offers all work', async ({
  page,
  phone,
  driver,
  screens,
}) => {
  await driver.assignPlan({workOrders: [buildWorkOrder()]});
  await phone.signIn(driver);
  await page.getByRole('radio', {name: 'Line haul'}).click();

  await screens.pressButtons('Show all work');

  await expect(getCards(page)).toHaveCount(1);
});

test('an empty day fills when dispatch assigns work', async ({
  page,
  phone,
  driver,
}) => {
  await phone.signIn(driver);
  await expect(page.getByText('No work assigned today.')).toBeVisible();

  await driver.assignPlan({workOrders: [buildWorkOrder()]});

  await expect(getCards(page)).toHaveCount(1);
});

test('the first load shows a skeleton', async ({page, phone, driver}) => {
  await page.route('**/manifest?*', () => undefined);

  await phone.signIn(driver);

  await expect(page.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
});

test('a failed first load is not reported as an empty day', async ({
  page,
  phone,
  driver,
}) => {
  await page.route('**/manifest?*', route => route.abort());

  await phone.signIn(driver);

  await expect(page.getByText("Couldn't load your manifest")).toBeVisible();
  await expect(page.getByText('No work assigned today.')).toBeHidden();
});

test('progress counts completed stops, with the others beside it', async ({
  page,
  phone,
  driver,
  sql,
}) => {
  const stops = [
    buildPickup(),
    buildDelivery(),
    buildDelivery(),
    buildDelivery(),
  ];
  await driver.assignPlan({workOrders: [buildWorkOrder({stops})]});
  for (const [index, status] of [
    'completed',
    'completed',
    'partial',
    'refused',
  ].entries()) {
    await sql(
      'UPDATE stop SET status = $2, refusal_reason = $3, closed_at = now() WHERE id = $1',
      [stops[index]?.id, status, status === 'refused' ? 'Damaged' : null],
    );
  }

  await phone.signIn(driver);

  await expect(page.getByText('2 of 4 stops completed')).toBeVisible();
  await expect(
    page.getByText('1 delivered · 1 partial · 1 refused'),
  ).toBeVisible();
});

test.describe('in Chicago', () => {
  test.use({timezoneId: 'America/Chicago'});

  test('an overnight run stays under its date and lasts 8:00', async ({
    page,
    phone,
    driver,
    screens,
  }) => {
    const date = dayjs().format('YYYY-MM-DD');
    const runStart = dayjs(
      await page.evaluate(time => Date.parse(time), `${date}T22:00`),
    );
    await driver.assignPlan({date, workOrders: [buildWorkOrder()]});
    await page.clock.setFixedTime(runStart.toDate());
    await phone.signIn(driver);
    await getCards(page).click();
    await screens.startRun();

    await page.clock.setFixedTime(runStart.add(150, 'minute').toDate());
    await phone.launch();

    await expect(
      page.getByRole('heading', {name: dayjs(date).format('ddd, MMM D')}),
    ).toBeVisible();
    await expect(
      page.getByRole('heading', {
        name: dayjs(date).add(1, 'day').format('ddd, MMM D'),
      }),
    ).toBeVisible();
    await page.clock.setFixedTime(runStart.add(8, 'hour').toDate());
    await expect(getCards(page)).toContainText('8:00 of 2:00 planned');
  });
});
