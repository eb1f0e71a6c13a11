import {randomUUID} from 'node:crypto';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {createTemporaryDatabase} from './database';
import {
  buildServer,
  startServerProcess,
  type CargoProfile,
  type ServerCommand,
} from './serverProcess';

interface TestServerOptions {
  profile?: CargoProfile;
  /** Further server settings, such as `CORS_ALLOWED_ORIGINS`. */
  environment?: Record<string, string>;
}

/** What another process needs to use a running test server. It is JSON. */
export interface TestServerAddress {
  url: string;
  fileDirectory: string;
  command: ServerCommand;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Builds the real server and starts it on a free port, a new database and a new file directory. */
export async function startTestServer({
  profile,
  environment,
}: TestServerOptions = {}) {
  const executablePath = await buildServer(profile);
  const database = await createTemporaryDatabase();
  const fileDirectory = await mkdtemp(join(tmpdir(), 'runsheet-files-'));
  const command = {
    executablePath,
    environment: {
      DATABASE_URL: database.url,
      DATABASE_POOL_SIZE: '5',
      BIND_ADDRESS: '127.0.0.1:0',
      JWT_SECRET: randomUUID(),
      FILE_DIRECTORY: fileDirectory,
      ...environment,
    },
  };
  async function deleteData() {
    await database.drop();
    await rm(fileDirectory, {recursive: true});
  }

  let serverProcess = await startServerProcess(command).catch(async error => {
    await deleteData();
    throw error;
  });
  const {url} = serverProcess;
  command.environment.BIND_ADDRESS = new URL(url).host;

  return {
    url,
    fileDirectory,
    command,
    getProcessId: () => serverProcess.processId,
    /** Kills the server, as a crash does, and starts it again at the same address. */
    async restart() {
      await serverProcess.stop('SIGKILL');
      serverProcess = await startServerProcess(command);
    },
    async stop() {
      await serverProcess.stop('SIGKILL');
      await deleteData();
    },
  };
}
