import {resolve} from 'node:path';
import {defineConfig} from '@playwright/test';
import baseConfig from '../../playwright.config';
import type {SceneOptions} from './support/sceneFixtures';

const localDirectory = resolve(__dirname, '../../.local');

export default defineConfig<SceneOptions>({
  ...baseConfig,
  testDir: '.',
  outputDir: resolve(localDirectory, 'test-results'),
  globalSetup: '../support/globalSetup.ts',
  use: {
    ...baseConfig.use,
    screenshotDirectory: resolve(localDirectory, 'screenshots'),
  },
});
