import {expect, test} from '@playwright/test';
import {simulateDays} from './simulateDays';

const DAY_COUNT = 20;

test('random days with faults lose and duplicate nothing', async () => {
  test.slow();
  expect(await simulateDays(1, DAY_COUNT)).toMatchObject({
    dayCount: DAY_COUNT,
    failures: [],
  });
});
