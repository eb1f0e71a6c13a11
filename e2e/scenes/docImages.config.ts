import {defineConfig} from '@playwright/test';
import screenshotsConfig from './screenshots.config';
import {DOC_SCENE_DIRECTORY} from './support/composeDocImages';
import type {SceneOptions} from './support/sceneFixtures';

const LOCAL_HOUR = 9;

// Selects the time zone in which it is now morning. `Etc/GMT+n` is n hours behind UTC.
const hoursBehindUtc = ((new Date().getUTCHours() - LOCAL_HOUR + 36) % 24) - 12;
process.env.TZ = `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;

export default defineConfig<SceneOptions>({
  ...screenshotsConfig,
  testMatch: ['demo-day.spec.ts', 'settings.spec.ts'],
  globalTeardown: './support/composeDocImages.ts',
  use: {
    ...screenshotsConfig.use,
    deviceScaleFactor: 2,
    screenshotDirectory: DOC_SCENE_DIRECTORY,
    isBaseVariantOnly: true,
  },
});
