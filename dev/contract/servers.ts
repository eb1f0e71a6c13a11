import {startFakeServer} from '../fake-server/startFakeServer';
import {createPool} from '../real-server/database';
import {
  createDriver,
  createOrganization,
  insertPlan,
} from '../real-server/provisioning';
import {startTestServer} from '../real-server/startTestServer';
import type {SeedOrganization} from '../seed/accounts';
import type {DayPlan} from '../seed/plan';

export interface RunningServer {
  url: string;
  stop(): Promise<void>;
}

type StartServer = (
  organization: SeedOrganization,
  plansByUsername: Record<string, DayPlan>,
) => Promise<RunningServer>;

const startReal: StartServer = async (organization, plansByUsername) => {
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

const startFake: StartServer = (organization, plansByUsername) =>
  startFakeServer({port: 0, organizations: [organization], plansByUsername});

export const SERVER_STARTERS = Object.entries({
  real: startReal,
  fake: startFake,
});
