import fontkit from '@pdf-lib/fontkit';

// fontkit reverses a whole string that starts in Hebrew or Arabic, digits included, so those runs are encoded separately.
const RIGHT_TO_LEFT_RUN_PATTERN =
  /([\u05D0-\u05F4\u0621-\u064A](?:[\u0591-\u065F\u066E-\u06EF ]*[\u0591-\u065F\u066E-\u06EF])?)/;

/** Splits `text` into runs of one writing direction each. */
export function splitTextRuns(text: string): string[] {
  return text.split(RIGHT_TO_LEFT_RUN_PATTERN).filter(Boolean);
}

/**
 * fontkit for pdf-lib, with OpenType shaping for right-to-left runs only.
 * Shaping parses the font's layout tables, which is most of a small PDF's time.
 * It also adds ligatures that `layoutText` did not measure, and throws for N'Ko and Tifinagh.
 */
export const fontEngine: typeof fontkit = {
  create(bytes) {
    const font = fontkit.create(bytes);
    const shapeText = font.layout.bind(font);
    // pdf-lib reads only `glyphs` of the result.
    const layout = (text: string) =>
      RIGHT_TO_LEFT_RUN_PATTERN.test(text)
        ? shapeText(text)
        : {glyphs: font.glyphsForString(text)};
    return Object.assign(font, {layout});
  },
};
