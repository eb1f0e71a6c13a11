import {startFakeServer} from '../fake-server/startFakeServer';
import {createPool} from '../real-server/database';
import {
  createDriver,
  createOrganization,
  insertPlan,
} from '../real-server/provisioning';
import {startTestServer} from '../real-server/startTestServer';
import type {SeedOrganization} from '../seed/accounts';
import {
  buildDayPlan,
  buildWorkOrder,
  type DayPlan,
  type PlannedPackingOrder,
  type PlannedStop,
} from '../seed/plan';
import {ORGANIZATION_CODE} from './contractClient';

/** Starts a server with a driver for each plan, and a disabled one named `disabled`. */
type StartServer = (
  plansByUsername: Record<string, DayPlan>,
) => Promise<{url: string; stop(): Promise<void>}>;

export const buildPlan = (
  stops: PlannedStop[] = [],
  packingOrders: PlannedPackingOrder[] = [],
) => buildDayPlan({workOrders: [buildWorkOrder({stops})], packingOrders});

const buildOrganization = (usernames: string[]): SeedOrganization => ({
  code: ORGANIZATION_CODE,
  name: 'Contract Freight',
  dispatchPhone: '+1 312 555 0100',
  drivers: [...usernames, 'disabled'].map(username => ({
    username,
    displayName: username,
    vehicleId: 'Van 1',
    isActive: username !== 'disabled',
    purpose: 'Contract tests',
  })),
});

const startRealServer: StartServer = async plansByUsername => {
  const organization = buildOrganization(Object.keys(plansByUsername));
  const server = await startTestServer();
  const pool = createPool(server.command.environment.DATABASE_URL);
  const keys = await createOrganization(server.command, organization);
  for (const driver of organization.drivers) {
    const id = await createDriver(server.url, keys.admin_api_key, driver);
    const owner = {...driver, id, organizationId: keys.organization_id};
    const plan = plansByUsername[driver.username];
    if (plan) {
      await insertPlan(pool, owner, plan);
    }
  }
  await pool.end();
  return server;
};

const startInMemoryServer: StartServer = plansByUsername =>
  startFakeServer({
    port: 0,
    organizations: [buildOrganization(Object.keys(plansByUsername))],
    plansByUsername,
  });

export const SERVER_STARTERS = Object.entries({
  real: startRealServer,
  fake: startInMemoryServer,
});
