import {readFile} from 'node:fs/promises';
import {join} from 'node:path';
import {test as baseTest, expect} from '@playwright/test';
import type {Pool} from 'pg';
import {
  SETTINGS_STORAGE_KEY,
  type PreviewSettings,
} from '../../dev/preview/controls';
import {
  createTestOrganization,
  type TestDriver,
  type TestOrganization,
} from '../../dev/real-server/createTestOrganization';
import {createPool} from '../../dev/real-server/database';
import type {TestServerAddress} from '../../dev/real-server/startTestServer';
import {Phone} from './Phone';
import {Screens} from './Screens';

interface TestFixtures {
  /** The phone's settings at its first launch. Set them with `test.use`. */
  previewSettings: Partial<PreviewSettings>;
  phone: Phone;
  screens: Screens;
  organization: TestOrganization;
  /** Alex Moreno, in Van 214 with the standard seats, and with no work yet. */
  driver: TestDriver;
  /** Runs a statement and resolves its rows. All tests share the database, so filter by id. */
  sql<Row = Record<string, unknown>>(
    statement: string,
    parameters?: unknown[],
  ): Promise<Row[]>;
  /** Reads an uploaded file from the server's disk. */
  readServerFile(fileId: string | null | undefined): Promise<Buffer>;
}

interface WorkerFixtures {
  server: TestServerAddress;
  pool: Pool;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  baseURL: process.env.E2E_PREVIEW_URL,
  previewSettings: [{}, {option: true}],
  server: [
    JSON.parse(process.env.E2E_SERVER_ADDRESS ?? 'null'),
    {scope: 'worker'},
  ],
  pool: [
    async ({server}, use) => {
      const pool = createPool(server.command.environment.DATABASE_URL);
      await use(pool);
      await pool.end();
    },
    {scope: 'worker'},
  ],
  sql: ({pool}, use) =>
    use(
      async (statement, parameters) =>
        (await pool.query(statement, parameters)).rows,
    ),
  organization: async ({server, pool}, use) =>
    use(await createTestOrganization(server, pool)),
  driver: async ({organization}, use) =>
    use(
      await organization.addDriver({
        displayName: 'Alex Moreno',
        vehicleId: 'Van 214',
      }),
    ),
  readServerFile: ({server}, use) =>
    use(fileId =>
      readFile(
        join(server.fileDirectory, `${fileId}`.slice(0, 2), `${fileId}`),
      ),
    ),
  screens: ({page}, use) => use(new Screens(page)),
  async phone({page, server, previewSettings}, use) {
    await page.addInitScript(
      ({key, settings}) => {
        localStorage[key] ??= JSON.stringify(settings);
      },
      {
        key: SETTINGS_STORAGE_KEY,
        settings: {serverUrl: server.url, ...previewSettings},
      },
    );
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error));
    await use(new Phone(page));
    expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
  },
});
