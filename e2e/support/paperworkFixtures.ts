import {readFile} from 'node:fs/promises';
import {join} from 'node:path';
import {expect} from '@playwright/test';
import type {PaperworkDoc} from '@/shared/api/types';
import {buildDelivery, type PlannedStop} from '../../dev/seed/plan';
import {test as baseTest} from './stopFixtures';

interface PaperworkFixtures {
  /** A one-piece delivery, scanned and open on its Paperwork step. */
  stop: PlannedStop;
  /** Resolves the documents of `stop` on the server, oldest first, once they match `expectedRows`. */
  waitForDocuments(
    ...expectedRows: Record<string, unknown>[]
  ): Promise<PaperworkDoc[]>;
  /** Reads a file from the server's disk. */
  readServerFile(fileId: string | null | undefined): Promise<Buffer>;
}

export const test = baseTest.extend<PaperworkFixtures>({
  async stop({screens, startRun}, use) {
    const stop = buildDelivery();
    await startRun(stop);
    await screens.arriveAt(stop);
    await screens.typeCodes('PKG-1');
    await screens.expectStep('Seats');
    await screens.pressButtons('Continue without seats');
    await screens.expectStep('Paperwork');
    await use(stop);
  },
  waitForDocuments: ({sql, stop}, use) =>
    use(async (...expectedRows) => {
      const queryDocuments = () =>
        sql<PaperworkDoc>(
          'SELECT * FROM paperwork_doc WHERE stop_id = $1 ORDER BY created_at',
          [stop.id],
        );
      await expect.poll(queryDocuments).toMatchObject(expectedRows);
      return queryDocuments();
    }),
  readServerFile: ({server}, use) =>
    use(fileId =>
      readFile(
        join(server.fileDirectory, `${fileId}`.slice(0, 2), `${fileId}`),
      ),
    ),
});
