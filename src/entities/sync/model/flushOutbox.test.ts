import {createDocumentInsert} from '@/entities/work/model/action';
import {buildDocument, buildStop} from '../../../../dev/testing/builders';
import {buildArrival} from '../../../../dev/testing/operationBuilders';
import {startStubbedPhone} from '../../../../dev/testing/startStubbedPhone';
import {
  buildErrorResponse,
  hangUntilAborted,
  parseItems,
} from '../../../../dev/testing/stubServer';

type StubbedPhone = Awaited<ReturnType<typeof startStubbedPhone>>;

const savePage = (phone: StubbedPhone) =>
  phone
    .getCore()
    .fileRepository.saveBytes(new Uint8Array([1, 2, 3]), 'image/jpeg');
const commitDocument = (phone: StubbedPhone, pageIds: string[]) =>
  phone.commitOperations(
    createDocumentInsert(buildDocument({page_paths: pageIds})),
  );
const listSentItems = (phone: StubbedPhone) =>
  phone.server.listRequests('/outbox').flatMap(parseItems);

async function startPhoneWithRejectedArrival() {
  const phone = await startStubbedPhone();
  phone.server.handlers['/outbox'] = config => ({
    status: 200,
    data: {
      revision: 1,
      results: parseItems(config).map(({id}) => ({
        id,
        status: 'rejected',
        error_code: 'not_assigned',
      })),
    },
  });
  await phone.commitOperations(buildArrival());
  phone.server.handlers['/outbox'] = phone.server.defaultHandlers['/outbox'];
  return phone;
}

describe('retries', () => {
  test('follow 5 s, 30 s, 2 min, then every 5 min', async () => {
    const phone = await startStubbedPhone();
    const attemptTimesMs: number[] = [];
    phone.server.handlers['/outbox'] = () => {
      attemptTimesMs.push(phone.platform.clock.getTime().getTime());
      return buildErrorResponse(503, 'database_unavailable');
    };
    await phone.commitOperations(buildArrival());
    await phone.advanceSeconds(800);
    expect(
      attemptTimesMs
        .slice(1)
        .map((timeMs, index) => (timeMs - attemptTimesMs[index]!) / 1000),
    ).toEqual([5, 30, 120, 300, 300]);
  });

  test('are not hastened by an enqueue', async () => {
    const phone = await startStubbedPhone();
    phone.server.handlers['/outbox'] = () =>
      buildErrorResponse(500, 'internal');
    await phone.commitOperations(buildArrival());
    await phone.commitOperations(buildArrival());
    expect(phone.server.listRequests('/outbox')).toHaveLength(1);
  });

  test('drain the queue on reconnect, with no further write', async () => {
    const phone = await startStubbedPhone();
    phone.server.network.setOnline(false);
    await phone.commitOperations(buildArrival());
    phone.server.network.setOnline(true);
    await phone.flushPromises();
    expect(phone.countPending()).toBe(0);
  });

  test.each([403, 404, 408, 429, 500])(
    'keep the entry pending after status %i',
    async status => {
      const phone = await startStubbedPhone();
      phone.server.handlers['/outbox'] = () =>
        buildErrorResponse(status, 'error');
      await phone.commitOperations(buildArrival());
      expect(phone.getState().entries).toMatchObject([
        {status: 'pending', attempts: 1},
      ]);
    },
  );
});

describe('behind a captive portal', () => {
  test.each([200, 400, 401])(
    'an HTML page with status %i marks nothing sent and shows as offline',
    async status => {
      const phone = await startStubbedPhone();
      phone.server.handlers['/outbox'] = () => ({
        status,
        data: '<html>Accept the terms</html>',
      });
      await phone.commitOperations(buildArrival());
      expect({
        pendingCount: phone.countPending(),
        isOffline: phone.isOffline(),
      }).toEqual({pendingCount: 1, isOffline: true});
    },
  );

  test('a hanging request times out and is retried', async () => {
    const phone = await startStubbedPhone();
    phone.server.handlers['/outbox'] = hangUntilAborted;
    await phone.commitOperations(buildArrival());
    phone.server.handlers['/outbox'] = phone.server.defaultHandlers['/outbox'];
    await phone.advanceSeconds(35);
    expect(phone.countPending()).toBe(0);
  });
});

describe('a rejected entry', () => {
  test('is kept with its reason', async () => {
    const phone = await startPhoneWithRejectedArrival();
    await phone.restartApp();
    expect(phone.getState().entries).toMatchObject([
      {status: 'rejected', lastError: 'not_assigned'},
    ]);
  });

  test('leaves the displayed state', async () => {
    const phone = await startPhoneWithRejectedArrival();
    expect(phone.getState().work.stops.get('stop')?.status).toBe('pending');
  });

  test('is sent under a new id on Retry', async () => {
    const phone = await startPhoneWithRejectedArrival();
    await phone.getCore().work.retryRejectedEntries('stop');
    await phone.flushPromises();
    const [first, second] = listSentItems(phone);
    expect(second).toEqual({
      ...first,
      id: expect.not.stringContaining(first!.id),
    });
  });

  test('is found by sending singly after the whole request is refused', async () => {
    const phone = await startStubbedPhone({
      stops: [buildStop({id: 'bad'}), buildStop({id: 'good'})],
    });
    phone.server.handlers['/outbox'] = config =>
      config.data.includes('"bad"')
        ? buildErrorResponse(422, 'invalid_body')
        : phone.server.defaultHandlers['/outbox'](config);
    await phone.commitOperations(buildArrival('bad'), buildArrival('good'));
    expect(phone.getState().entries.map(entry => entry.status)).toEqual([
      'rejected',
      'acknowledged',
    ]);
  });
});

describe('files', () => {
  test('upload before their row', async () => {
    const phone = await startStubbedPhone();
    await commitDocument(phone, [await savePage(phone)]);
    expect(
      phone.server.requests
        .map(config => config.url)
        .filter(url => url === '/files' || url === '/outbox'),
    ).toEqual(['/files', '/outbox']);
  });

  test('hold their row back while the upload fails', async () => {
    const phone = await startStubbedPhone();
    phone.server.handlers['/files'] = () =>
      buildErrorResponse(503, 'database_unavailable');
    await commitDocument(phone, [await savePage(phone)]);
    expect(listSentItems(phone)).toEqual([]);
  });

  test('do not time out while the upload progresses', async () => {
    const phone = await startStubbedPhone();
    phone.server.handlers['/files'] = hangUntilAborted;
    await commitDocument(phone, [await savePage(phone)]);
    const [upload] = phone.server.listRequests('/files');
    await phone.advanceSeconds(20);
    upload?.onUploadProgress?.({loaded: 1, bytes: 1, lengthComputable: false});
    await phone.advanceSeconds(20);
    expect(upload?.signal?.aborted).toBe(false);
  });

  test('that are missing are left out of a document sent as failed', async () => {
    const phone = await startStubbedPhone();
    const [missingId, intactId] = [
      await savePage(phone),
      await savePage(phone),
    ];
    await phone.platform.files.deletePath(
      phone.getCore().fileRepository.findFile(missingId)!.path,
    );
    await commitDocument(phone, [missingId, intactId]);
    expect(listSentItems(phone)).toMatchObject([
      {payload: {page_paths: [intactId], upload_state: 'failed'}},
    ]);
  });

  test('that the server refuses stay on the phone', async () => {
    const phone = await startStubbedPhone();
    phone.server.handlers['/files'] = () =>
      buildErrorResponse(422, 'hash_mismatch');
    await commitDocument(phone, [await savePage(phone)]);
    phone.server.state.snapshot.revision = 2;
    await phone.restartApp();
    await phone.restartApp();
    expect(phone.platform.files.listAllPaths()).toHaveLength(1);
  });

  test('that nothing names are deleted at the next start', async () => {
    const phone = await startStubbedPhone();
    phone.server.network.setOnline(false);
    const [namedId] = [await savePage(phone), await savePage(phone)];
    await commitDocument(phone, [namedId]);
    await phone.restartApp();
    expect(phone.platform.files.listAllPaths()).toEqual([
      expect.stringContaining(namedId),
    ]);
  });
});

test('a long queue is sent in order, in batches of at most 500', async () => {
  const phone = await startStubbedPhone();
  const stopIds = Array.from({length: 501}, (_, index) => String(index));
  await phone.commitOperations(...stopIds.map(id => buildArrival(id)));
  const batches = phone.server
    .listRequests('/outbox')
    .map(config => parseItems(config).map(item => item.payload.id));
  expect(batches).toEqual([stopIds.slice(0, 500), ['500']]);
});

test('the queue drains on a full disk', async () => {
  const phone = await startStubbedPhone();
  phone.server.network.setOnline(false);
  await commitDocument(phone, [await savePage(phone)]);
  phone.platform.database.setDiskFull(true);

  phone.server.network.setOnline(true);
  await phone.flushPromises();

  expect(phone.countPending()).toBe(0);
});
