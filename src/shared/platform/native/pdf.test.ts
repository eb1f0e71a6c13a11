import '../../../../dev/testing/nativeModules';
import {readFileSync} from 'node:fs';
import {Platform} from 'react-native';
import {
  deleteContainer,
  resetContainer,
} from '../../../../dev/testing/nativeFileSystem';
import {prepareDirectories} from './directories';
import {pdf} from './pdf';

jest.mock('react-native-pdf', () => 'PdfView');
afterAll(deleteContainer);

test.each([
  ['ios', 'regular', 'DejaVuSans.ttf'],
  ['android', 'bold', 'DejaVuSans-Bold.ttf'],
])('%s reads the bundled %s font', async (os, weight, fileName) => {
  jest.replaceProperty(Platform, 'OS', os);
  resetContainer();
  await prepareDirectories();

  const bytes = await pdf.readFont(weight);

  expect(readFileSync(`assets/fonts/${fileName}`).equals(bytes)).toBe(true);
});
