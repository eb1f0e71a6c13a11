import type {Pdf} from '@/shared/platform';
import type {FontWeight} from './drawing';
import {yieldToEventLoop} from './yieldToEventLoop';

export interface PrintFont {
  bytes: Uint8Array;
  /** Returns the advance width at font size 1, or null when the font has no glyph for `character`. */
  getCharacterWidth(character: string): number | null;
}

export type PrintFonts = Record<FontWeight, PrintFont>;
export type FontSource = Pick<Pdf, 'readFont'>;

const fontsBySource = new WeakMap<FontSource, PrintFonts>();

async function loadFont(
  source: FontSource,
  weight: FontWeight,
): Promise<PrintFont> {
  const bytes = await source.readFont(weight);
  const {default: fontkit} = await import('@pdf-lib/fontkit');
  await yieldToEventLoop();
  const font = fontkit.create(bytes);
  const widths = new Map<string, number | null>();

  return {
    bytes,
    getCharacterWidth(character) {
      let width = widths.get(character);
      if (width === undefined) {
        const codePoint = character.codePointAt(0) ?? 0;
        width = font.hasGlyphForCodePoint(codePoint)
          ? font.glyphForCodePoint(codePoint).advanceWidth / font.unitsPerEm
          : null;
        widths.set(character, width);
      }
      return width;
    },
  };
}

/** Loads fontkit and both weights on first use. A failed load is not cached. */
export async function loadFonts(source: FontSource): Promise<PrintFonts> {
  const fonts = fontsBySource.get(source) ?? {
    regular: await loadFont(source, 'regular'),
    bold: await loadFont(source, 'bold'),
  };
  fontsBySource.set(source, fonts);
  return fonts;
}
