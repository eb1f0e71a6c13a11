import {buildWorkOrder, type PlannedStop} from '../../dev/seed/plan';
import {test as baseTest} from './fixtures';
import {Screens} from './Screens';

interface StopFixtures {
  screens: Screens;
  /** Assigns `stops` as work order WO-1001, signs in, opens it and starts its run. */
  startRun(...stops: PlannedStop[]): Promise<void>;
}

export const test = baseTest.extend<StopFixtures>({
  screens: ({page}, use) => use(new Screens(page)),
  startRun: ({phone, driver, screens}, use) =>
    use(async (...stops) => {
      await driver.assignPlan({workOrders: [buildWorkOrder({stops})]});
      await phone.signIn(driver);
      await screens.pressButtons(/WO-1001/, 'Start run');
      await screens.getButton('End run').waitFor();
    }),
});
