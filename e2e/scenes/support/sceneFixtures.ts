import {join} from 'node:path';
import type {Locator} from '@playwright/test';
import {test as baseTest} from '../../support';
import {checkAccessibility} from './checkAccessibility';
import {
  applyVariant,
  BASE_VARIANT,
  getPreviewSettings,
  OTHER_VARIANTS,
  type Variant,
} from './variants';
import {waitForStableLayout} from './waitForStableLayout';

export interface SceneOptions {
  /** Null checks each scene's accessibility instead of rendering it. */
  screenshotDirectory: string | null;
  isBaseVariantOnly: boolean;
}

/** Waits for `landmark`, a locator or an exact text, and then renders or checks the screen. */
type CaptureScene = (
  sceneName: string,
  landmark: string | RegExp | Locator,
) => Promise<void>;

interface SceneFixtures {
  captureScene: CaptureScene;
  /** Uses the base variant only, because a toast expires. Resolves once it has. */
  captureToast(sceneName: string, message: string | RegExp): Promise<void>;
  captureVariants(sceneName: string, otherVariants: Variant[]): Promise<void>;
}

export const test = baseTest.extend<SceneOptions & SceneFixtures>({
  screenshotDirectory: [null, {option: true}],
  isBaseVariantOnly: [false, {option: true}],
  previewSettings: getPreviewSettings(BASE_VARIANT),
  captureVariants: ({page, phone, screenshotDirectory}, use, testInfo) => {
    testInfo.slow();
    return use(async (sceneName, otherVariants) => {
      await waitForStableLayout(page);
      if (screenshotDirectory === null) {
        return checkAccessibility(page, sceneName);
      }
      const saveScreenshot = ({name}: Variant) =>
        page.screenshot({
          path: join(screenshotDirectory, name, `${sceneName}.png`),
        });
      await saveScreenshot(BASE_VARIANT);
      for (const variant of otherVariants) {
        await applyVariant(page, phone, variant);
        await saveScreenshot(variant);
      }
      await applyVariant(page, phone, BASE_VARIANT);
    });
  },
  captureScene: ({screens, captureVariants, isBaseVariantOnly}, use) =>
    use(async (sceneName, landmark) => {
      const locator =
        typeof landmark === 'string' || landmark instanceof RegExp
          ? screens.getText(landmark)
          : landmark;
      await locator.first().waitFor();
      await captureVariants(sceneName, isBaseVariantOnly ? [] : OTHER_VARIANTS);
    }),
  captureToast: ({screens, captureVariants}, use) =>
    use(async (sceneName, message) => {
      await screens.getText(message).waitFor();
      await captureVariants(sceneName, []);
      await screens.getText(message).waitFor({state: 'hidden'});
    }),
});
