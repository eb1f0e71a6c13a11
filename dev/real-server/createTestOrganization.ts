import {randomUUID} from 'node:crypto';
import type {Pool} from 'pg';
import type {LoginRequest} from '@/shared/api/types';
import {TEST_PASSWORD, type SeedDriver} from '../seed/accounts';
import {buildDayPlan, type DayPlanInput} from '../seed/plan';
import {
  createDriver,
  createOrganization,
  insertPlan,
  insertSeats,
} from './provisioning';
import type {TestServerAddress} from './startTestServer';

export type TestOrganization = Awaited<
  ReturnType<typeof createTestOrganization>
>;
export type TestDriver = Awaited<ReturnType<TestOrganization['addDriver']>>;

/** Creates an organization with a unique code, so that tests can share one server. */
export async function createTestOrganization(
  server: TestServerAddress,
  pool: Pool,
) {
  const code = `T${randomUUID().slice(0, 8).toUpperCase()}`;
  const keys = await createOrganization(server.command, {
    code,
    name: 'Northline Freight',
    dispatchPhone: '+1 312 555 0100',
  });
  let driverCount = 0;

  /** Adds a driver whose vehicle has the standard seats. */
  async function addDriver(
    overrides: Partial<Omit<SeedDriver, 'purpose'>> = {},
  ) {
    driverCount++;
    const account = {
      username: `driver${driverCount}`,
      displayName: `Driver ${driverCount}`,
      vehicleId: `Van ${driverCount}`,
      isActive: true,
      ...overrides,
    };
    const id = await createDriver(server.url, keys.admin_api_key, account);
    const owner = {...account, id, organizationId: keys.organization_id};
    await insertSeats(pool, owner);
    const credentials: LoginRequest = {
      organization_code: code,
      username: account.username,
      password: TEST_PASSWORD,
    };
    return {
      ...owner,
      credentials,
      /** Inserts a manifest, for today unless `input.date` is set. */
      async assignPlan(input: DayPlanInput) {
        const plan = buildDayPlan(input);
        await insertPlan(pool, owner, plan);
        return plan;
      },
    };
  }

  return {
    id: keys.organization_id,
    code,
    adminApiKey: keys.admin_api_key,
    dispatchApiKey: keys.dispatch_api_key,
    addDriver,
  };
}
