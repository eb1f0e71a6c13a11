// Control characters, zero-width format characters and unpaired surrogates.
const NON_PRINTING_CHARACTERS = /[\p{Cc}\p{Cf}\p{Cs}]/gu;
const AIM_SYMBOLOGY_PREFIX = /^(?:\][A-Z][0-9A-Z]\s*)+/;

/** Returns the form in which typed, camera and expected codes are compared and stored. */
export function normalizeBarcode(rawCode: string): string {
  return rawCode
    .replace(NON_PRINTING_CHARACTERS, '')
    .trim()
    .toUpperCase()
    .replace(AIM_SYMBOLOGY_PREFIX, '');
}
