import {
  startBuiltPreview,
  startPreviewDevServer,
} from '../../dev/preview/previewServer';
import {startTestServer} from '../../dev/real-server/startTestServer';

/** Starts the preview and the server, and passes their addresses to the workers. */
export default async function startServers() {
  const preview = process.env.E2E_DEV_SERVER
    ? await startPreviewDevServer(0)
    : await startBuiltPreview();
  const server = await startTestServer({
    environment: {CORS_ALLOWED_ORIGINS: preview.url},
  });
  process.env.E2E_PREVIEW_URL = preview.url;
  process.env.E2E_SERVER_ADDRESS = JSON.stringify(server);
  return async () => {
    await server.stop();
    await preview.stop();
  };
}
