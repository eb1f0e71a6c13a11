import assert from 'node:assert/strict';
import {setTimeout as delay} from 'node:timers/promises';
import type {Pool} from 'pg';
import type {
  TestDriver,
  TestOrganization,
} from '../../dev/real-server/createTestOrganization';
import {buildWorkOrder} from '../../dev/seed/plan';
import type {Phone} from '../../dev/testing/startPhone';
import {waitUntil} from '../../dev/testing/waitUntil';
import {applyDispatchEdit} from './dispatchEdits';
import {chooseAction} from './driverActions';
import type {FaultInjector} from './faultyNetwork';
import {createRandom, type Random} from './random';
import {buildRandomPlan} from './randomPlan';
import {createSimulatedPhone, type SimulatedPhone} from './simulatedPhone';

const STEP_COUNT = 70;
const MAX_STEP_DELAY_MS = 30;
const FIRST_SNAPSHOT_TIMEOUT_MS = 60_000;

export interface Environment {
  serverUrl: string;
  pool: Pool;
  organization: TestOrganization;
  /** Receives reassigned stops, and sometimes signs in on the phone. */
  otherDriver: TestDriver;
  countFault(name: string): void;
}

export type Day = Awaited<ReturnType<typeof prepareDay>>;

/** `seed` fixes the plan and each stream of choices. How they interleave also depends on real I/O timing. */
export async function prepareDay(environment: Environment, seed: number) {
  const random = createRandom(`day ${seed}`);
  const driver = await environment.organization.addDriver();
  const plan = await driver.assignPlan(buildRandomPlan(random));
  // A past date keeps the other driver's snapshot small, however many days are simulated.
  const otherPlan = await environment.otherDriver.assignPlan({
    date: '2000-01-01',
    workOrders: [buildWorkOrder({stops: []})],
  });
  const injector: FaultInjector = {
    random: createRandom(`faults ${seed}`),
    isEnabled: false,
    countFault: environment.countFault,
    delayedRequests: [],
  };
  const phone = await createSimulatedPhone(environment.serverUrl, injector);
  await phone.ensureSignedIn(driver);
  const app = await phone.getApp();
  await waitUntil(
    () => app.getState().work.hasSnapshot,
    FIRST_SNAPSHOT_TIMEOUT_MS,
  );
  return {seed, random, driver, plan, otherPlan, injector, phone};
}

async function performDriverAction(
  phone: SimulatedPhone,
  app: Phone,
  random: Random,
) {
  const action = await chooseAction({
    state: app.getState().work,
    random,
    saveFile: mediaType => phone.saveRandomFile(app, mediaType),
  });
  // A session that the server has just ended takes no action, as its screens are gone.
  if (action && app.session.store.getState().account) {
    const {operations} = await app.getCore().work.commit(action);
    const storedPayloads = [...phone.actionLog.items.values()].map(item =>
      JSON.stringify(item.payload),
    );
    operations.forEach(({payload}) =>
      assert(
        storedPayloads.includes(JSON.stringify(payload)),
        'A confirmed action is not in SQLite',
      ),
    );
  }
}

/** Runs the day with faults, then ends them. It makes no write afterwards. */
export async function runDay(
  {pool, otherDriver, countFault}: Environment,
  {random, driver, plan, otherPlan, injector, phone}: Day,
) {
  const events: [name: string, probability: number, run: () => unknown][] = [
    [
      'dispatchEdit',
      0.12,
      () => applyDispatchEdit(pool, random, plan, otherPlan),
    ],
    [
      'connectivityChange',
      0.08,
      () => phone.setOnline(random.nextBoolean(0.5)),
    ],
    ['appKill', 0.02, phone.kill],
    [
      'revocation',
      0.005,
      () =>
        pool.query('DELETE FROM driver_session WHERE driver_id = $1', [
          driver.id,
        ]),
    ],
    ['driverSwitch', 0.005, () => phone.ensureSignedIn(otherDriver)],
  ];

  injector.isEnabled = true;
  for (let step = 0; step < STEP_COUNT; step++) {
    for (const [name, probability, run] of events) {
      if (random.nextBoolean(probability)) {
        countFault(name);
        await run();
      }
    }
    await phone.ensureSignedIn(driver);
    await phone.runInApp(app => performDriverAction(phone, app, random));
    await delay(random.nextInteger(0, MAX_STEP_DELAY_MS));
  }
  injector.isEnabled = false;
  phone.setOnline(true);
  await Promise.all(injector.delayedRequests);
}
