import {Dimensions, type TextProps} from 'react-native';
import {getSettings, watchSetting} from './previewStore';

const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span, input, textarea';

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

/** react-native-web drops the two scaling props, so they are read from React's own tree. */
function findMaxFontScale(element: HTMLElement): number {
  let fiber: Fiber | null = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber$'),
  )?.[1];
  for (; fiber; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) {
      return 1;
    }
    if (fiber.memoizedProps?.maxFontSizeMultiplier) {
      return fiber.memoizedProps.maxFontSizeMultiplier;
    }
  }
  return Infinity;
}

function scaleAllText(fontScale: number) {
  const root = document.documentElement;
  root.removeAttribute('data-font-scaled');
  const measurements = Array.from(
    document.querySelectorAll<HTMLElement>(TEXT_SELECTOR),
    element => {
      const {fontSize, lineHeight} = getComputedStyle(element);
      return {element, fontSize, lineHeight};
    },
  );
  for (const {element, fontSize, lineHeight} of measurements) {
    const scale = Math.min(fontScale, findMaxFontScale(element));
    const scaleLength = (length: string) =>
      length === 'normal' ? length : `${parseFloat(length) * scale}px`;
    element.style.setProperty('--scaled-font-size', scaleLength(fontSize));
    element.style.setProperty('--scaled-line-height', scaleLength(lineHeight));
  }
  root.setAttribute('data-font-scaled', '');
}

/** Scales text as the system text size does, and reports it through `Dimensions`. */
export function emulateFontScale() {
  const observer = new MutationObserver(() =>
    scaleAllText(getSettings().fontScale),
  );
  Dimensions.addEventListener('change', () => {
    Dimensions.get('window').fontScale = getSettings().fontScale;
  });
  watchSetting('fontScale', fontScale => {
    // On a resize, react-native-web publishes new dimensions only if they differ from these.
    Dimensions.get('window').fontScale = NaN;
    visualViewport?.dispatchEvent(new Event('resize'));
    if (fontScale === 1) {
      observer.disconnect();
      document.documentElement.removeAttribute('data-font-scaled');
      return;
    }
    scaleAllText(fontScale);
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      attributeFilter: ['class'],
    });
  });
}
