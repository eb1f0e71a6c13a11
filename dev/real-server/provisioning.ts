import axios from 'axios';
import type {Pool} from 'pg';
import {
  SEATS,
  TEST_PASSWORD,
  type SeedDriver,
  type SeedOrganization,
} from '../seed/accounts';
import {listPlanRows, type DayPlan} from '../seed/plan';
import {runServerCommand, type ServerCommand} from './serverProcess';

export interface OrganizationKeys {
  organization_id: string;
  admin_api_key: string;
  dispatch_api_key: string;
}

/** The driver that a plan or a vehicle's seats belong to. */
export interface PlanOwner {
  id: string;
  organizationId: string;
  vehicleId: string;
}

export function createOrganization(
  command: ServerCommand,
  {code, name, dispatchPhone}: Omit<SeedOrganization, 'drivers'>,
) {
  return runServerCommand<OrganizationKeys>(command, [
    'create-organization',
    `--code=${code}`,
    `--name=${name}`,
    `--dispatch-phone=${dispatchPhone}`,
  ]);
}

/** Issues a login with `TEST_PASSWORD` through the admin API, and resolves the driver's id. */
export async function createDriver(
  serverUrl: string,
  adminApiKey: string,
  {username, displayName, vehicleId, isActive}: Omit<SeedDriver, 'purpose'>,
): Promise<string> {
  const client = axios.create({
    baseURL: `${serverUrl}/admin/drivers`,
    headers: {Authorization: `Bearer ${adminApiKey}`},
    proxy: false,
  });
  const {data} = await client.post<{id: string}>('', {
    username,
    password: TEST_PASSWORD,
    display_name: displayName,
    vehicle_id: vehicleId,
  });
  if (!isActive) {
    await client.patch(data.id, {active: false});
  }
  return data.id;
}

/** Gives the owner's vehicle the standard seats, unless it has seats. */
export async function insertSeats(
  pool: Pool,
  {organizationId, vehicleId}: PlanOwner,
) {
  await pool.query(
    `INSERT INTO package_seat (org_id, vehicle_id, label, capacity)
     SELECT $1, $2, label, capacity FROM json_to_recordset($3) AS seat (label text, capacity integer)
     WHERE NOT EXISTS (SELECT FROM package_seat WHERE org_id = $1 AND vehicle_id = $2)`,
    [organizationId, vehicleId, JSON.stringify(SEATS)],
  );
}

const PLAN_COLUMNS = {
  manifest: 'id, org_id, driver_id, date, status',
  work_order: 'id, manifest_id, number, kind, seq, planned_minutes',
  stop: 'id, work_order_id, seq, kind, linked_pickup_stop_id, name, address, contact_phone, note, lat, lng, window_start, window_end',
  piece: 'id, stop_id, barcode, description',
  packing_order: 'id, driver_id, number',
  packing_line: 'id, packing_order_id, sku, description, qty_expected',
};

/** Writes `plan` in one transaction with plain SQL, as a dispatch system does. */
export async function insertPlan(pool: Pool, owner: PlanOwner, plan: DayPlan) {
  const rows = listPlanRows([plan]);
  const addOwner = (row: object) => ({
    ...row,
    org_id: owner.organizationId,
    driver_id: owner.id,
  });
  const client = await pool.connect();
  const insertRows = (table: keyof typeof PLAN_COLUMNS, tableRows: object[]) =>
    client.query(
      `INSERT INTO ${table} (${PLAN_COLUMNS[table]})
       SELECT ${PLAN_COLUMNS[table]} FROM json_populate_recordset(NULL::${table}, $1)`,
      [JSON.stringify(tableRows)],
    );
  try {
    await client.query('BEGIN');
    await insertRows('manifest', rows.manifests.map(addOwner));
    await insertRows('work_order', rows.work_orders);
    // A delivery's pickup has to exist first.
    await insertRows(
      'stop',
      rows.stops.filter(stop => stop.kind === 'pickup'),
    );
    await insertRows(
      'stop',
      rows.stops.filter(stop => stop.kind === 'delivery'),
    );
    await insertRows('piece', rows.pieces);
    await insertRows('packing_order', rows.packing_orders.map(addOwner));
    await insertRows('packing_line', rows.packing_lines);
    await client.query('COMMIT');
  } catch (error) {
    await client.query('ROLLBACK');
    throw error;
  } finally {
    client.release();
  }
}
