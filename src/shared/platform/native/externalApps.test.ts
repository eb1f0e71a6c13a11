import {nativeModules} from '../../../../dev/testing/nativeModules';
import {readFileSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import {Linking, Platform} from 'react-native';
import {
  cachesDirectory,
  deleteContainer,
  resetContainer,
} from '../../../../dev/testing/nativeFileSystem';
import {prepareDirectories} from './directories';
import {externalApps} from './externalApps';
import {fileStorage} from './fileStorage';

beforeEach(() => {
  Linking.canOpenURL.mockResolvedValue(true);
  Linking.openURL.mockResolvedValue(true);
});
afterEach(() => jest.restoreAllMocks());
afterAll(deleteContainer);

const address = '5 Elm & Oak #2';
const coordinates = {lat: 41.5, lng: -87.25};

test.each([
  ['android', coordinates, 'geo:0,0?q=41.5,-87.25'],
  ['android', null, 'geo:0,0?q=5%20Elm%20%26%20Oak%20%232'],
  ['ios', coordinates, 'https://maps.apple.com/?daddr=41.5,-87.25&dirflg=d'],
])(
  '%s navigates to %j with %s',
  async (os, destinationCoordinates, expectedUrl) => {
    jest.replaceProperty(Platform, 'OS', os);

    await externalApps.openNavigation({
      address,
      coordinates: destinationCoordinates,
    });

    expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
  },
);

test.each([
  ['(312) 555-0100', 'tel:3125550100'],
  ['+1 312.555.0100 ext. 12', 'tel:+13125550100,12'],
  ['312-555-0100x7', 'tel:3125550100,7'],
  ['+44 (0)20 7946 0000', 'tel:+442079460000'],
])('dials %s as %s', async (phoneNumber, expectedUrl) => {
  await externalApps.dialPhoneNumber(phoneNumber);

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test('dialing rejects a number without digits', async () => {
  await expect(externalApps.dialPhoneNumber('n/a')).rejects.toThrow(
    'no digits',
  );
});

test('dialing rejects on a device without a dialer', async () => {
  Linking.canOpenURL.mockResolvedValue(false);

  await expect(externalApps.dialPhoneNumber('555-0100')).rejects.toThrow(
    'No app',
  );
});

test('a call that is cancelled on iOS resolves', async () => {
  Linking.openURL.mockRejectedValue(
    new Error('Unable to open URL: tel:5550100'),
  );

  await expect(
    externalApps.dialPhoneNumber('555-0100'),
  ).resolves.toBeUndefined();
});

test('shares a named copy from the cache directory, also after a cancellation', async () => {
  resetContainer();
  await prepareDirectories();
  await fileStorage.writeText('file-1', '%PDF');
  const open = jest.fn(async () => ({success: false, message: 'CANCELED'}));
  nativeModules.RNShare.open = open;

  await externalApps.sharePdf('file-1', 'WO 1-2-pod.pdf');
  await externalApps.sharePdf('file-1', 'WO 1-2-pod.pdf');

  const sharedPath = fileURLToPath(open.mock.lastCall[0].urls[0]);
  expect(sharedPath).toBe(`${cachesDirectory}/share/WO 1-2-pod.pdf`);
  expect(readFileSync(sharedPath, 'utf8')).toBe('%PDF');
});
