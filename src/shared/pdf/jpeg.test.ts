import {createPageJpeg} from '../../../dev/testing/pdfFixtures';
import {readJpegHeader} from './jpeg';

test('the size of a rotated JPEG is its upright size', async () => {
  expect(readJpegHeader(await createPageJpeg(6))).toEqual({
    width: 300,
    height: 400,
    orientation: 6,
  });
});

test('an undefined EXIF orientation counts as upright', async () => {
  expect(readJpegHeader(await createPageJpeg(0)).orientation).toBe(1);
});

test('a JPEG cut before its frame header is refused', async () => {
  const bytes = (await createPageJpeg()).subarray(0, 60);

  expect(() => readJpegHeader(bytes)).toThrow('No JPEG frame header');
});
