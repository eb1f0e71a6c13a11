import type {Size} from './geometry';

const A4_POINTS: Size = {width: 595.28, height: 841.89};
const LETTER_POINTS: Size = {width: 612, height: 792};

// The territories whose paper size is US-Letter in Unicode CLDR.
const LETTER_COUNTRY_CODES = new Set(
  'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' '),
);

export function getPaperSize(countryCode: string): Size {
  return LETTER_COUNTRY_CODES.has(countryCode) ? LETTER_POINTS : A4_POINTS;
}
