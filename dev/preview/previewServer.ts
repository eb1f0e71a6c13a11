import type {AddressInfo} from 'node:net';
import {resolve} from 'node:path';
import type {InlineConfig} from 'vite';

const configFile = resolve(__dirname, 'vite.config.mts');

function getUrl(server: {address(): unknown} | null) {
  return `http://localhost:${(server?.address() as AddressInfo).port}`;
}

export async function startPreviewDevServer(port: number) {
  const {createServer} = await import('vite');
  const server = await createServer({
    configFile,
    server: {port, strictPort: true},
  });
  await server.listen();
  return {url: getUrl(server.httpServer), stop: () => server.close()};
}

/** Builds the preview for production, and serves it on a free port. */
export async function startBuiltPreview(overrides: InlineConfig = {}) {
  const {build, preview} = await import('vite');
  await build({...overrides, configFile, logLevel: 'error'});
  const server = await preview({...overrides, configFile, preview: {port: 0}});
  return {url: getUrl(server.httpServer), stop: () => server.close()};
}
