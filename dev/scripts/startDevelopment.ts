import {spawn} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  openSync,
  readFileSync,
  writeFileSync,
} from 'node:fs';
import {join, relative, resolve} from 'node:path';
import {startPreviewDevServer} from '../preview/previewServer';
import {createPool, ensureDatabase} from '../real-server/database';
import {seedDemoData} from '../real-server/seedDemoData';
import {buildServer, startServerProcess} from '../real-server/serverProcess';
import {formatTestLogins} from '../seed/accounts';
import {PREVIEW_PORT, runScript, SERVER_PORT} from './runScript';

const METRO_PORT = process.env.METRO_PORT ?? '8081';
const DATA_DIRECTORY = resolve(__dirname, '../../.local/dev');

/** The secret is kept between runs, so that sessions outlive a restart. */
function loadJwtSecret(): string {
  const path = join(DATA_DIRECTORY, 'jwt-secret');
  if (!existsSync(path)) {
    writeFileSync(path, randomBytes(32).toString('hex'), {mode: 0o600});
  }
  return readFileSync(path, 'utf8');
}

/** Only a phone or simulator needs Metro, so its failure stops nothing else. */
function startMetro() {
  const logPath = join(DATA_DIRECTORY, 'metro.log');
  const logFile = openSync(logPath, 'w');
  const metro = spawn(
    process.execPath,
    [
      require.resolve('@react-native-community/cli/build/bin.js'),
      'start',
      '--port',
      METRO_PORT,
      '--no-interactive',
    ],
    {stdio: ['ignore', logFile, logFile]},
  );
  process.on('exit', () => metro.kill());
  metro.on('exit', () =>
    console.warn(
      `Metro stopped; see ${relative('.', logPath)}. The preview works without it.`,
    ),
  );
}

runScript(async () => {
  mkdirSync(DATA_DIRECTORY, {recursive: true});
  const databaseUrl = await ensureDatabase();
  console.log('Building the server. The first build takes a few minutes.');
  const command = {
    executablePath: await buildServer(),
    environment: {
      DATABASE_URL: databaseUrl,
      BIND_ADDRESS: `127.0.0.1:${SERVER_PORT}`,
      JWT_SECRET: loadJwtSecret(),
      FILE_DIRECTORY: join(DATA_DIRECTORY, 'files'),
      CORS_ALLOWED_ORIGINS: `http://localhost:${PREVIEW_PORT},http://127.0.0.1:${PREVIEW_PORT}`,
    },
  };
  const server = await startServerProcess(command, console.log);
  const pool = createPool(databaseUrl);
  await seedDemoData(
    {pool, serverUrl: server.url, command, keyDirectory: DATA_DIRECTORY},
    new Date(),
  );
  await pool.end();

  process.env.VITE_SERVER_URL = server.url;
  const preview = await startPreviewDevServer(PREVIEW_PORT);
  startMetro();
  console.log(
    `\nPreview: ${preview.url}\nServer:  ${server.url}\nMetro:   http://localhost:${METRO_PORT}\n\n${formatTestLogins()}\n\nCtrl-C stops everything.\n`,
  );

  const [exitCode] = await server.exited;
  throw new Error(`runsheet-server stopped with exit code ${exitCode}`);
});
