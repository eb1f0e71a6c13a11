import {normalizeBarcode} from './normalizeBarcode';

export interface Gs1Code {
  /** An 18-digit SSCC, or a GTIN padded to 14 digits. */
  key: string;
  /** The other elements (lot, serial, dates), without separators. */
  attributes: string;
}

const GROUP_SEPARATOR = '\u001d';
const GTIN_LENGTH = 14;
const SSCC_LENGTH = 18;
const BARE_KEY = /^(?:\d{8}|\d{12,14}|\d{18})$/;
const PARENTHESIZED_IDENTIFIER = /\s*\((\d{2,4})\)\s*/g;
// Only predefined-length elements (content GTIN, dates, measures) can precede a key without a separator.
const FIELD_WITH_KEY =
  /^(?:02\d{14}|1[1-9]\d{6}|3[1-6]\d{8})*(00\d{18}|01\d{14})(?:\d{2}.+)?$/;

function hasValidCheckDigit(digits: string): boolean {
  const weightedSum = [...digits]
    .reverse()
    .reduce(
      (sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 1 : 3),
      0,
    );
  return weightedSum % 10 === 0;
}

/** Returns null unless `rawCode` is a valid GTIN or SSCC, or an element string that holds one. */
export function parseGs1Code(rawCode: string): Gs1Code | null {
  const code = normalizeBarcode(rawCode);
  if (BARE_KEY.test(code) && hasValidCheckDigit(code)) {
    return {key: code.padStart(GTIN_LENGTH, '0'), attributes: ''};
  }

  const fields = (
    code.startsWith('(')
      ? code.replace(PARENTHESIZED_IDENTIFIER, `${GROUP_SEPARATOR}$1`)
      : rawCode
  )
    .split(GROUP_SEPARATOR)
    .map(normalizeBarcode);
  for (const field of fields) {
    const keyElement = FIELD_WITH_KEY.exec(field)?.[1];
    if (keyElement && hasValidCheckDigit(keyElement.slice(2))) {
      return {
        key: keyElement.slice(2),
        attributes: fields.join('').replace(keyElement, ''),
      };
    }
  }
  return null;
}

/** An SSCC names one unit. A GTIN names a product, so two lots or serials of it differ. */
export function areGs1CodesEquivalent(left: Gs1Code, right: Gs1Code): boolean {
  return (
    left.key === right.key &&
    (left.key.length === SSCC_LENGTH ||
      left.attributes === '' ||
      right.attributes === '' ||
      left.attributes === right.attributes)
  );
}
