import assert from 'node:assert/strict';
import axios from 'axios';
import {
  isPending,
  listOperationFileIds,
} from '@/entities/outbox/model/outboxEntry';
import {createWorkState, type WorkState} from '@/entities/work/model/workState';
import type {LoginResponse, OutboxItem, Snapshot} from '@/shared/api/types';
import {formatLocalDate} from '@/shared/format/createFormatter';
import {computeSha256} from '../../dev/fakes/fakeFileStorage';
import {waitUntil} from '../../dev/testing/waitUntil';
import type {Day, Environment} from './runDay';
import {verifyEffects} from './verifyEffects';

const DRAIN_TIMEOUT_MS = 90_000;

/** Waits, without a write or a manual sync, until the outbox is empty and the phone has the server's revision. */
async function waitUntilSettled({pool}: Environment, {phone, driver}: Day) {
  await waitUntil(async () => {
    await phone.ensureSignedIn(driver);
    const {entries, serverState} = (await phone.getApp()).getState();
    if (entries.some(isPending)) {
      return false;
    }
    const {rows} = await pool.query(
      'SELECT revision::integer FROM driver_revision WHERE driver_id = $1',
      [driver.id],
    );
    return rows[0].revision === serverState.revision;
  }, DRAIN_TIMEOUT_MS);
}

function selectRows({
  manifests,
  workOrders,
  stops,
  linkedPickups,
  pieces,
  seats,
  packingOrders,
  packingLines,
  documents,
  receipts,
}: WorkState) {
  const sentDocuments = new Map(
    [...documents].filter(([, document]) => document.upload_state !== 'local'),
  );
  return {
    manifests,
    workOrders,
    stops,
    linkedPickups,
    pieces,
    seats,
    packingOrders,
    packingLines,
    sentDocuments,
    receipts,
  };
}

async function verifyConvergence(
  {serverUrl}: Environment,
  {driver}: Day,
  work: WorkState,
) {
  const login = await axios.post<LoginResponse>(
    `${serverUrl}/auth/login`,
    driver.credentials,
  );
  const {data} = await axios.get<Snapshot>(`${serverUrl}/manifest`, {
    params: {date: formatLocalDate(new Date())},
    headers: {Authorization: `Bearer ${login.data.access_token}`},
  });
  assert.deepEqual(selectRows(work), selectRows(createWorkState(data)));
}

async function verifyFiles(
  {serverUrl, organization}: Environment,
  {phone}: Day,
  items: OutboxItem[],
) {
  for (const id of items.flatMap(listOperationFileIds)) {
    const {data} = await axios.get<Buffer>(`${serverUrl}/files/${id}`, {
      responseType: 'arraybuffer',
      headers: {Authorization: `Bearer ${organization.dispatchApiKey}`},
    });
    assert.equal(
      await computeSha256(data),
      phone.actionLog.sha256ByFileId.get(id),
      `Hash of file ${id}`,
    );
  }
}

/** Resolves the day's counts, or rejects with the first broken guarantee. */
export async function verifyDay(environment: Environment, day: Day) {
  await waitUntilSettled(environment, day);
  const {work, entries} = (await day.phone.getApp()).getState();
  const items = [...day.phone.actionLog.items.values()];
  // The simulated driver follows the app's rules, so the server has no cause to reject anything.
  assert.equal(
    entries.length,
    0,
    `Entries remain on the phone: ${JSON.stringify(entries)}`,
  );
  const conflictCount = await verifyEffects(
    environment.pool,
    day.driver.id,
    items,
  );
  await verifyFiles(environment, day, items);
  await verifyConvergence(environment, day, work);
  return {
    itemCount: items.length,
    fileCount: items.flatMap(listOperationFileIds).length,
    conflictCount,
  };
}
