import {printColors, type FontWeight, type TextElement} from './drawing';
import type {PrintFont, PrintFonts} from './fonts';

export interface TextStyle {
  fontSize: number;
  weight?: FontWeight;
  color?: string;
  align?: 'right';
  /** Text past this many lines is replaced by an ellipsis. */
  maxLineCount?: number;
}

export interface TextFrame {
  x: number;
  y: number;
  width: number;
}

export const LINE_HEIGHT_RATIO = 1.4;

const REPLACEMENT_CHARACTER = '\uFFFD';
const ELLIPSIS = '…';
const INVISIBLE_PATTERN = /[\p{Cf}\uFE00-\uFE0F]/gu;
const SEPARATOR_PATTERN = /[\s\p{Cc}]+/gu;

function getPrintableCharacters(text: string, font: PrintFont): string[] {
  const normalizedText = text
    .normalize('NFC')
    .replace(INVISIBLE_PATTERN, '')
    .replace(SEPARATOR_PATTERN, ' ')
    .trim();
  return Array.from(normalizedText, character =>
    font.getCharacterWidth(character) === null
      ? REPLACEMENT_CHARACTER
      : character,
  );
}

function measureCharacters(characters: string[], font: PrintFont): number {
  return characters.reduce(
    (width, character) => width + (font.getCharacterWidth(character) ?? 0),
    0,
  );
}

/** Breaks at spaces, and inside a word only when the word exceeds `maxWidth`. */
function wrapCharacters(
  characters: string[],
  font: PrintFont,
  maxWidth: number,
): string[][] {
  const lines: string[][] = [];
  let line: string[] = [];
  let lineWidth = 0;

  for (const character of characters) {
    line.push(character);
    lineWidth += font.getCharacterWidth(character) ?? 0;
    while (lineWidth > maxWidth && line.length > 1) {
      const spaceIndex = line.lastIndexOf(' ');
      lines.push(line.slice(0, spaceIndex > 0 ? spaceIndex : -1));
      line = line.slice(spaceIndex > 0 ? spaceIndex + 1 : -1);
      lineWidth = measureCharacters(line, font);
    }
  }
  return line.length > 0 ? [...lines, line] : lines;
}

/** Returns one element per line of `text`, with unprintable characters replaced. */
export function layoutText(
  fonts: PrintFonts,
  text: string,
  frame: TextFrame,
  style: TextStyle,
): TextElement[] {
  const {fontSize, weight = 'regular', maxLineCount = Infinity} = style;
  const font = fonts[weight];
  const lines = wrapCharacters(
    getPrintableCharacters(text, font),
    font,
    frame.width / fontSize,
  );
  if (lines.length > maxLineCount) {
    lines.length = maxLineCount;
    lines[maxLineCount - 1]?.splice(-2, 2, ELLIPSIS);
  }

  return lines.map((line, lineIndex) => {
    const freeWidth = frame.width - measureCharacters(line, font) * fontSize;
    return {
      type: 'text',
      x: style.align === 'right' ? frame.x + freeWidth : frame.x,
      y: frame.y + fontSize * (1 + lineIndex * LINE_HEIGHT_RATIO),
      text: line.join(''),
      fontSize,
      weight,
      color: style.color ?? printColors.text,
    };
  });
}
