import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import {join, resolve} from 'node:path';
import {chromium} from '@playwright/test';
import dayjs from 'dayjs';
import {findChromium} from '../../support/findChromium';
import {BASE_VARIANT} from './variants';

const REPOSITORY_DIRECTORY = resolve(__dirname, '../../..');
export const DOC_SCENE_DIRECTORY = join(
  REPOSITORY_DIRECTORY,
  '.local/doc-scenes',
);

const SCENES_BY_IMAGE = {
  overview: [
    'manifest-in-progress',
    'work-order',
    'stop-scan',
    'signature-placement',
  ],
  'stop-steps': ['stop-arrive', 'stop-seats', 'stop-paperwork', 'stop-confirm'],
  'other-screens': ['label-lookup', 'packing-receive', 'receipts', 'settings'],
};

const readBase64 = (...pathSegments: string[]) =>
  readFileSync(join(...pathSegments), 'base64');

const renderStyles = () => `<style>
  @font-face {
    font-family: Roboto;
    src: url(data:font/ttf;base64,${readBase64(REPOSITORY_DIRECTORY, 'assets/fonts/Roboto-Medium.ttf')});
  }
  body { display: flex; gap: 28px; width: max-content; margin: 0; padding: 32px; background: #d6dde5; }
  .phone { position: relative; overflow: hidden; border: 7px solid #1f2b36; border-radius: 46px; background: #1f2b36; }
  img { display: block; width: ${BASE_VARIANT.viewport.width}px; }
  .status-bar { position: absolute; inset: 16px 28px auto 32px; display: flex; align-items: center;
    justify-content: space-between; color: #fff; font: 15px Roboto; }
  .home-bar { position: absolute; inset: auto 128px 8px; height: 5px; border-radius: 3px; background: #1f2b36; }
</style>`;

const renderPhone = (sceneName: string) => `<div class="phone">
  <img src="data:image/png;base64,${readBase64(DOC_SCENE_DIRECTORY, BASE_VARIANT.name, `${sceneName}.png`)}">
  <div class="status-bar">
    ${dayjs().format('h:mm')}
    <svg width="50" height="12" fill="#fff">
      <path d="M0 8h3v4H0zM5 6h3v6H5zM10 3h3v9h-3zM15 0h3v12h-3zM48 4h2v4h-2z"/>
      <rect x="25" width="22" height="12" rx="3"/>
    </svg>
  </div>
  <div class="home-bar"></div>
</div>`;

/** Frames the rendered scenes as phones, and writes each row to `docs/images` as a palette PNG. */
export default async function composeDocImages() {
  const browser = await chromium.launch({executablePath: findChromium()});
  const page = await browser.newPage({deviceScaleFactor: 1.25});
  for (const [imageName, sceneNames] of Object.entries(SCENES_BY_IMAGE)) {
    await page.setContent(
      `<!doctype html>${renderStyles()}${sceneNames.map(renderPhone).join('')}`,
    );
    const outputPath = join(
      REPOSITORY_DIRECTORY,
      'docs/images',
      `${imageName}.png`,
    );
    execFileSync(
      'convert',
      ['-', '+dither', '-colors', '256', '-strip', `PNG8:${outputPath}`],
      {input: await page.locator('body').screenshot()},
    );
  }
  await browser.close();
}
