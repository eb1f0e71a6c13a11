import {startFakeServer} from '../fake-server/startFakeServer';
import {startPreviewDevServer} from '../preview/previewServer';
import {formatTestLogins, ORGANIZATIONS} from '../seed/accounts';
import {buildDemoDay} from '../seed/demoDay';
import {PREVIEW_PORT, runScript, SERVER_PORT} from './runScript';

runScript(async () => {
  const server = await startFakeServer({
    port: SERVER_PORT,
    organizations: ORGANIZATIONS,
    plansByUsername: buildDemoDay(new Date()),
  });
  process.env.VITE_SERVER_URL = server.url;
  process.env.VITE_HAS_SERVER_SWITCHES = 'true';
  const preview = await startPreviewDevServer(PREVIEW_PORT);
  console.log(
    `\nPreview:     ${preview.url}\nFake server: ${server.url}\n\n${formatTestLogins()}\n`,
  );
});
