import {randomUUID} from 'node:crypto';
import axios from 'axios';
import {isPending} from '@/entities/outbox/model/outboxEntry';
import {scanPiece} from '@/entities/piece/model/pieceActions';
import {closeStop} from '@/entities/stop/model/closeStop';
import {createDocumentInsert} from '@/entities/work/model/action';
import {createFakeCorePlatform} from '../../../../dev/fakes/createFakeCorePlatform';
import {createFakeClock} from '../../../../dev/fakes/fakeClock';
import {createFakeFileStorage} from '../../../../dev/fakes/fakeFileStorage';
import {createTestOrganization} from '../../../../dev/real-server/createTestOrganization';
import {createPool} from '../../../../dev/real-server/database';
import {startTestServer} from '../../../../dev/real-server/startTestServer';
import {buildDelivery, buildWorkOrder} from '../../../../dev/seed/plan';
import {buildDocument} from '../../../../dev/testing/builders';
import {buildClose} from '../../../../dev/testing/operationBuilders';
import {startPhone} from '../../../../dev/testing/startPhone';
import {waitUntil} from '../../../../dev/testing/waitUntil';

const MINUTE_MS = 60_000;
const SYNC_TIMEOUT_MS = 20_000;
const PAGE_BYTES = new Uint8Array([0xff, 0xd8, 0xff, 0xe0, 1, 2, 3]);

let server, pool, organization, phone;

beforeAll(async () => {
  server = await startTestServer();
  pool = createPool(server.command.environment.DATABASE_URL);
  organization = await createTestOrganization(server, pool);
});

afterEach(() => phone.session.close());

afterAll(async () => {
  await pool.end();
  await server.stop();
});

const queryRows = async (statement, ...parameters) =>
  (await pool.query(statement, parameters)).rows;
const waitUntilDrained = () =>
  waitUntil(() => !phone.getState().entries.some(isPending), SYNC_TIMEOUT_MS);
const buildSignatureSvg = (stopId: string) =>
  `<svg xmlns="http://www.w3.org/2000/svg"><path id="${stopId}" d="M0 0"/></svg>`;

/** Signs a driver with two deliveries in, then takes the phone offline. */
async function startOfflineDay() {
  const stops = [buildDelivery(), buildDelivery()];
  const driver = await organization.addDriver();
  await driver.assignPlan({workOrders: [buildWorkOrder({stops})]});
  const clock = createFakeClock();
  const platform = await createFakeCorePlatform({serverUrl: server.url, clock});
  phone = await startPhone(platform);
  await phone.session.signIn(driver.credentials);
  await waitUntil(() => phone.getState().work.hasSnapshot, SYNC_TIMEOUT_MS);
  platform.network.setOnline(false);
  return {platform, clock, stopIds: stops.map(stop => stop.id)};
}

async function restartApp(platform) {
  await phone.session.close();
  phone = await startPhone(platform);
}

/** Scans, signs and completes a stop, and resolves the path of its page. */
async function completeSignedStop(stopId: string) {
  const {work, fileRepository} = phone.getCore();
  const pageId = await fileRepository.saveBytes(PAGE_BYTES, 'image/jpeg');
  const signatureId = await fileRepository.saveBytes(
    new TextEncoder().encode(buildSignatureSvg(stopId)),
    'image/svg+xml',
  );
  await work.commit(scanPiece(stopId, {rawCode: 'PKG-1', method: 'camera'}));
  await work.commit((_state, {createId, time}) => ({
    operations: [
      createDocumentInsert(
        buildDocument({
          id: createId(),
          stop_id: stopId,
          page_paths: [pageId],
          stamped: true,
          signer_name: 'Receiver',
          signed_at: time,
          signature_path: signatureId,
          signature_box: {page: 0, x: 0.6, y: 0.8, w: 0.3, h: 0.1},
        }),
      ),
    ],
  }));
  // A double tap on Confirm.
  await Promise.all(
    [1, 2].map(() => work.commit(closeStop(stopId, {status: 'completed'}))),
  );
  return fileRepository.findFile(pageId).path;
}

async function downloadFile(id: string): Promise<Buffer> {
  const response = await axios.get(`${server.url}/files/${id}`, {
    responseType: 'arraybuffer',
    headers: {Authorization: `Bearer ${organization.dispatchApiKey}`},
  });
  return response.data;
}

test('two stops signed offline each get their own signature and closing time', async () => {
  const {platform, clock, stopIds} = await startOfflineDay();
  const expectedProofs = [];
  for (const stopId of stopIds) {
    await completeSignedStop(stopId);
    expectedProofs.push({
      closedAt: clock.getTime(),
      signature: buildSignatureSvg(stopId),
    });
    clock.advanceTime(20 * MINUTE_MS);
  }
  await restartApp(platform);
  clock.advanceTime(80 * MINUTE_MS);
  platform.network.setOnline(true);
  await waitUntilDrained();

  const rows = await queryRows(
    'SELECT closed_at, signature_path FROM stop JOIN paperwork_doc ON stop_id = stop.id WHERE stop.id = ANY($1) ORDER BY seq',
    stopIds,
  );
  const proofs = await Promise.all(
    rows.map(async row => ({
      closedAt: row.closed_at,
      signature: String(await downloadFile(row.signature_path)),
    })),
  );
  expect(proofs).toEqual(expectedProofs);
});

test('a queued page uploads intact after the storage root has moved', async () => {
  const {platform, stopIds} = await startOfflineDay();
  await completeSignedStop(stopIds[0]);
  const initialFiles = await Promise.all(
    platform.files
      .listAllPaths()
      .map(async path => [path, await platform.files.readBytes(path)]),
  );
  await restartApp({...platform, files: createFakeFileStorage({initialFiles})});
  platform.network.setOnline(true);
  await waitUntilDrained();

  const [document] = await queryRows(
    'SELECT page_paths FROM paperwork_doc WHERE stop_id = $1',
    stopIds[0],
  );
  expect(await downloadFile(document.page_paths[0])).toEqual(
    Buffer.from(PAGE_BYTES),
  );
});

test('a stop whose page was deleted still closes, with a failed document and a conflict', async () => {
  const {platform, stopIds} = await startOfflineDay();
  await platform.files.deletePath(await completeSignedStop(stopIds[0]));
  platform.network.setOnline(true);
  await waitUntilDrained();

  expect(
    await queryRows(
      `SELECT stop.status, upload_state, error_code FROM stop
       JOIN paperwork_doc ON stop_id = stop.id JOIN outbox_conflict ON target_id = stop.id WHERE stop.id = $1`,
      stopIds[0],
    ),
  ).toEqual([
    {status: 'completed', upload_state: 'failed', error_code: 'file_missing'},
  ]);
});

test('a batch whose response is lost three times is stored once', async () => {
  const {platform, stopIds} = await startOfflineDay();
  await completeSignedStop(stopIds[0]);
  let lostResponseCount = 0;
  async function httpAdapter(config) {
    const response = await platform.network.httpAdapter(config);
    if (config.url === '/outbox' && lostResponseCount < 3) {
      lostResponseCount += 1;
      throw new Error('Response lost');
    }
    return response;
  }
  await restartApp({...platform, network: {...platform.network, httpAdapter}});
  platform.network.setOnline(true);
  while (phone.getState().entries.some(isPending)) {
    await phone.getCore().syncEngine.syncNow();
  }

  expect(
    await queryRows(
      `SELECT 'scan' AS kind FROM scan_event WHERE target_id = $1
       UNION ALL SELECT 'document' FROM paperwork_doc WHERE stop_id = $1
       UNION ALL SELECT 'receipt' FROM piece_receipt WHERE source_id = $1 ORDER BY kind`,
      stopIds[0],
    ),
  ).toEqual([{kind: 'document'}, {kind: 'receipt'}, {kind: 'scan'}]);
});

test('an invalid item stays listed with its reason and blocks no later stop', async () => {
  const {platform, stopIds} = await startOfflineDay();
  await phone
    .getCore()
    .work.commit(() => ({operations: [buildClose('completed', stopIds[0])]}));
  await completeSignedStop(stopIds[1]);
  platform.network.setOnline(true);
  await waitUntilDrained();

  expect(phone.getState().entries[0]).toMatchObject({
    status: 'rejected',
    lastError: 'invalid_item',
    subject: {seq: 1},
  });
  expect(
    await queryRows('SELECT status FROM stop WHERE id = $1', stopIds[1]),
  ).toEqual([{status: 'completed'}]);
});

test('an uploaded page that the phone has lost is downloaded again', async () => {
  const {platform, stopIds} = await startOfflineDay();
  const pagePath = await completeSignedStop(stopIds[0]);
  platform.network.setOnline(true);
  await waitUntilDrained();
  await platform.files.deletePath(pagePath);

  const [document] = phone.getState().work.documents.values();
  const file = await phone
    .getCore()
    .fileRepository.loadFile(document.page_paths[0]);

  expect(await platform.files.readBytes(file.path)).toEqual(PAGE_BYTES);
});

test('a download that the server refuses is not mistaken for being offline', async () => {
  const {platform} = await startOfflineDay();
  platform.network.setOnline(true);
  await expect(
    phone.getCore().fileRepository.loadFile(randomUUID()),
  ).rejects.toMatchObject({status: 404});
});
