import AxeBuilder from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';

const MIN_TARGET_SIZE = 48;
const CONTROL_SELECTOR =
  'button, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox]';

async function listAxeFindings(page: Page) {
  // Legacy mode analyzes in place. The default opens a second page to merge iframe results.
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .options({resultTypes: ['violations']})
    .analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) => nodes.map(({html}) => `${id}: ${html}`));
}

function listSmallControls(page: Page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({visible: true})
    .evaluateAll(
      (controls: HTMLElement[], minimumSize) =>
        controls
          .filter(
            ({offsetWidth, offsetHeight}) =>
              Math.min(offsetWidth, offsetHeight) < minimumSize,
          )
          .map(
            ({ariaLabel, innerText, offsetWidth, offsetHeight}) =>
              `${ariaLabel ?? innerText}: ${offsetWidth} × ${offsetHeight}`,
          ),
      MIN_TARGET_SIZE,
    );
}

/** The assertions are soft, so that one run reports the findings of every scene. */
export async function checkAccessibility(page: Page, sceneName: string) {
  expect
    .soft(await listAxeFindings(page), `axe findings in ${sceneName}`)
    .toEqual([]);
  expect
    .soft(await listSmallControls(page), `small controls in ${sceneName}`)
    .toEqual([]);
}
