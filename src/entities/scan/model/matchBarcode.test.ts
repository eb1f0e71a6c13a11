import fc from 'fast-check';
import {matchBarcode} from './matchBarcode';

const SSCC = '106141411234567897';
const GTIN = '09501101530003';

const matchCodes = (rawCode, barcodes) =>
  matchBarcode(rawCode, barcodes, barcode => barcode);

function appendCheckDigit(digits) {
  const sum = [...digits]
    .reverse()
    .reduce((total, digit, index) => total + digit * (index % 2 ? 1 : 3), 0);
  return `${digits}${(10 - (sum % 10)) % 10}`;
}

test.each([
  ['pkg-1', ' Pkg-1 '],
  ['0036000291452', '036000291452'],
  ['036000291452', '00036000291452'],
  [`]C100${SSCC}`, SSCC],
  [`\u001d00${SSCC}`, SSCC],
  [`(00)${SSCC}`, SSCC],
  [`(00) ${SSCC}`, SSCC],
  [`]C142048850\u001d00${SSCC}`, SSCC],
  [SSCC, `(00)${SSCC}`],
  [`]C101${GTIN}10LOT7\u001d21S1`, GTIN],
  [`1727013101${GTIN}`, GTIN],
  [`]C101${GTIN}10LOT7\u001d21S1`, `(01)${GTIN}(10)LOT7(21)S1`],
])('%j matches the barcode %j', (rawCode, barcode) => {
  expect(matchCodes(rawCode, ['OTHER', barcode])).toEqual([barcode]);
});

test.each([
  ['123', '00123'],
  ['PKG-1', 'PKG-10'],
  ['PKG-10', 'PKG-1'],
  ['0036000291453', '036000291453'],
  [`X00${SSCC}`, SSCC],
  [`00${SSCC}X`, SSCC],
  [`01${GTIN}21S2`, `01${GTIN}21S1`],
])('%j does not match the barcode %j', (rawCode, barcode) => {
  expect(matchCodes(rawCode, [barcode])).toEqual([]);
});

test('an exact match excludes its equivalents', () => {
  expect(matchCodes('036000291452', ['0036000291452', '036000291452'])).toEqual(
    ['036000291452'],
  );
});

test('an equivalent of two different barcodes matches neither', () => {
  expect(matchCodes(GTIN, [`01${GTIN}21S1`, `01${GTIN}21S2`])).toEqual([]);
});

test('every candidate that shares the barcode matches', () => {
  expect(matchCodes('A1', ['A1', 'B1', 'a1'])).toEqual(['A1', 'a1']);
});

test('a valid UPC-A matches at 13 and 14 digits and in an element string', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^\d{11}$/).map(appendCheckDigit),
      fc.constantFrom('0', '00', ']C10100', '(01)00'),
      (upc, prefix) => {
        expect(matchCodes(prefix + upc, [upc])).toEqual([upc]);
      },
    ),
    {seed: 1},
  );
});

test('a code never matches a barcode that merely contains it', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^[A-Z0-9]{1,20}$/),
      fc.stringMatching(/^[A-Z][A-Z0-9]{0,5}$/),
      (code, affix) => {
        expect(matchCodes(code, [code + affix, affix + code])).toEqual([]);
      },
    ),
    {seed: 1},
  );
});
