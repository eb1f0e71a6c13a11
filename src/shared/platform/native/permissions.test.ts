import {Platform} from 'react-native';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
} from 'react-native-permissions';
import {createPermissions} from './permissions';

jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);
afterEach(() => jest.restoreAllMocks());

test.each([
  ['granted', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
])('the iOS status %s is %s', async (systemStatus, expectedStatus) => {
  checkMultiple.mockResolvedValue({[PERMISSIONS.IOS.CAMERA]: systemStatus});

  expect(await createPermissions().checkPermission('camera')).toBe(
    expectedStatus,
  );
});

describe('on Android', () => {
  const {ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION, CAMERA} =
    PERMISSIONS.ANDROID;

  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  test('approximate location alone is granted', async () => {
    requestMultiple.mockResolvedValue({
      [ACCESS_FINE_LOCATION]: 'denied',
      [ACCESS_COARSE_LOCATION]: 'granted',
    });

    expect(await createPermissions().requestPermission('location')).toBe(
      'granted',
    );
    expect(requestMultiple).toHaveBeenLastCalledWith([
      ACCESS_FINE_LOCATION,
      ACCESS_COARSE_LOCATION,
    ]);
  });

  test('a blocked permission stays blocked until it is granted', async () => {
    const permissions = createPermissions();
    requestMultiple.mockResolvedValue({[CAMERA]: 'blocked'});
    await permissions.requestPermission('camera');

    checkMultiple.mockResolvedValue({[CAMERA]: 'denied'});
    expect(await permissions.checkPermission('camera')).toBe('blocked');
    checkMultiple.mockResolvedValue({[CAMERA]: 'granted'});
    expect(await permissions.checkPermission('camera')).toBe('granted');
  });
});
