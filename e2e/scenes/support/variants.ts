import type {Page} from '@playwright/test';
import type {Phone} from '../../support';
import {waitForStableLayout} from './waitForStableLayout';

const LARGE_PHONE = {
  viewport: {width: 390, height: 844},
  safeAreaInsets: {top: 44, bottom: 24},
};
const SMALL_PHONE = {
  viewport: {width: 320, height: 640},
  safeAreaInsets: {top: 24, bottom: 0},
};

/** Scenes are reached in this variant, so their locators are in English. */
export const BASE_VARIANT = {
  name: 'light-390-en',
  ...LARGE_PHONE,
  colorScheme: 'light' as 'light' | 'dark',
  languageTag: 'en-US',
  fontScale: 1,
};

export type Variant = typeof BASE_VARIANT;

export const OTHER_VARIANTS: Variant[] = [
  {
    name: 'dark-390-en-200',
    ...LARGE_PHONE,
    // Taller than a phone, to show the content that large text pushes out of view.
    viewport: {width: 390, height: 1500},
    colorScheme: 'dark',
    languageTag: 'en-US',
    fontScale: 2,
  },
  {
    name: 'light-320-es-200',
    ...SMALL_PHONE,
    colorScheme: 'light',
    languageTag: 'es-MX',
    fontScale: 2,
  },
  {
    name: 'dark-320-es',
    ...SMALL_PHONE,
    colorScheme: 'dark',
    languageTag: 'es-MX',
    fontScale: 1,
  },
];

export function getPreviewSettings(variant: Variant) {
  const {safeAreaInsets, colorScheme, languageTag, fontScale} = variant;
  return {safeAreaInsets, colorScheme, languageTag, fontScale};
}

export async function applyVariant(page: Page, phone: Phone, variant: Variant) {
  await page.setViewportSize(variant.viewport);
  await phone.updateSettings(getPreviewSettings(variant));
  await waitForStableLayout(page);
}
