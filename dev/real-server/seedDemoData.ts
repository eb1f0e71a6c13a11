import {writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import type {Pool} from 'pg';
import {ORGANIZATIONS, type SeedOrganization} from '../seed/accounts';
import {buildDemoDay} from '../seed/demoDay';
import type {DayPlan} from '../seed/plan';
import {
  createDriver,
  createOrganization,
  insertPlan,
  insertSeats,
  type PlanOwner,
} from './provisioning';
import {runServerCommand, type ServerCommand} from './serverProcess';

interface SeedContext {
  pool: Pool;
  serverUrl: string;
  command: ServerCommand;
  /** Receives each organization's API keys, which the server shows only once. */
  keyDirectory: string;
}

async function findId(pool: Pool, query: string, parameters: string[]) {
  const {rows} = await pool.query<{id: string}>(query, parameters);
  return rows[0]?.id;
}

/** Creates the organization and drivers that are missing, and resolves the drivers by username. */
async function ensureAccounts(
  {pool, serverUrl, command, keyDirectory}: SeedContext,
  organization: SeedOrganization,
) {
  const {code, drivers} = organization;
  const saveKey = (role: string, key: string) =>
    writeFile(join(keyDirectory, `${code}-${role}-api-key`), key, {
      mode: 0o600,
    });
  let adminApiKey: string | undefined;
  let organizationId = await findId(
    pool,
    'SELECT id FROM organization WHERE code = $1',
    [code],
  );
  if (!organizationId) {
    const keys = await createOrganization(command, organization);
    organizationId = keys.organization_id;
    adminApiKey = keys.admin_api_key;
    await saveKey('admin', keys.admin_api_key);
    await saveKey('dispatch', keys.dispatch_api_key);
  }

  async function rotateAdminApiKey() {
    const {api_key} = await runServerCommand<{api_key: string}>(command, [
      'rotate-api-key',
      `--code=${code}`,
      '--role=admin',
    ]);
    await saveKey('admin', api_key);
    return api_key;
  }

  const owners: [username: string, owner: PlanOwner][] = [];
  for (const driver of drivers) {
    let id = await findId(
      pool,
      'SELECT id FROM driver WHERE org_id = $1 AND auth_user_id = $2',
      [organizationId, driver.username],
    );
    if (!id) {
      adminApiKey ??= await rotateAdminApiKey();
      id = await createDriver(serverUrl, adminApiKey, driver);
    }
    const owner = {id, organizationId, vehicleId: driver.vehicleId};
    await insertSeats(pool, owner);
    owners.push([driver.username, owner]);
  }
  return owners;
}

/** Adds `plan` unless its date has a manifest, and closes earlier days as dispatch would. */
async function ensurePlan(pool: Pool, owner: PlanOwner, plan: DayPlan) {
  const parameters = [owner.id, plan.manifest.date];
  if (
    await findId(
      pool,
      'SELECT id FROM manifest WHERE driver_id = $1 AND date = $2',
      parameters,
    )
  ) {
    return;
  }
  await pool.query(
    "UPDATE manifest SET status = 'closed' WHERE driver_id = $1 AND date < $2 AND status = 'open'",
    parameters,
  );
  const openOrders = await pool.query<{number: string}>(
    "SELECT number FROM packing_order WHERE driver_id = $1 AND status <> 'completed' AND removed_at IS NULL",
    [owner.id],
  );
  const packingOrders = plan.packingOrders.filter(
    order => !openOrders.rows.some(({number}) => number === order.number),
  );
  await insertPlan(pool, owner, {...plan, packingOrders});
}

/** Adds what is missing of the demo accounts and of the day of `now`. It deletes nothing. */
export async function seedDemoData(context: SeedContext, now: Date) {
  const owners = new Map<string, PlanOwner>();
  for (const organization of ORGANIZATIONS) {
    for (const [username, owner] of await ensureAccounts(
      context,
      organization,
    )) {
      owners.set(username, owner);
    }
  }
  for (const [username, plan] of Object.entries(buildDemoDay(now))) {
    const owner = owners.get(username);
    if (owner) {
      await ensurePlan(context.pool, owner, plan);
    }
  }
}
