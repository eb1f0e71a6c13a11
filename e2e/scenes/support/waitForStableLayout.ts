import type {Page} from '@playwright/test';

/** Lists measure their rows over several frames, and sheets animate through inline styles. */
const STABLE_FRAME_COUNT = 6;

/** Resolves once the DOM has not changed for `STABLE_FRAME_COUNT` frames. */
export function waitForStableLayout(page: Page) {
  return page.evaluate(async requiredFrameCount => {
    let frameCount = 0;
    const observer = new MutationObserver(() => (frameCount = 0));
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
    });
    while (frameCount++ < requiredFrameCount) {
      await new Promise(requestAnimationFrame);
    }
    observer.disconnect();
  }, STABLE_FRAME_COUNT);
}
