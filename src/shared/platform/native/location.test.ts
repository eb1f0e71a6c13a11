import {nativeModules} from '../../../../dev/testing/nativeModules';
import {AppRegistry, DeviceEventEmitter, Platform} from 'react-native';
import {createLocationProvider} from './location';

jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);

const geolocation = nativeModules.RNCGeolocation;
const service = nativeModules.RNBackgroundActions;
const notification = {
  title: 'Run in progress',
  description: 'Sharing location',
};
let permissionStatus;
let location;

beforeEach(() => {
  jest.useFakeTimers();
  Object.assign(geolocation, {
    setConfiguration: jest.fn(),
    startObserving: jest.fn(),
    stopObserving: jest.fn(),
  });
  Object.assign(service, {
    start: jest.fn(async ({taskName}) =>
      AppRegistry.startHeadlessTask(1, taskName, {}),
    ),
    stop: jest.fn(),
    updateNotification: jest.fn(),
  });
  permissionStatus = 'granted';
  location = createLocationProvider({
    checkPermission: async () => permissionStatus,
  });
});
afterEach(async () => {
  await location.stopBackgroundTracking();
  jest.restoreAllMocks();
  jest.useRealTimers();
});

function emitPosition(accuracy) {
  DeviceEventEmitter.emit('geolocationDidChange', {
    coords: {
      latitude: 41.9,
      longitude: -87.6,
      accuracy,
      heading: -1,
      speed: -1,
    },
    timestamp: 1_799_000_000_000.4,
    mocked: false,
  });
}

function emitUnavailableError() {
  DeviceEventEmitter.emit('geolocationError', {
    code: 2,
    message: 'Location not available',
  });
}

test('reports valid fixes until the watch is stopped', () => {
  const listener = jest.fn();
  const stopWatch = location.watchPosition(listener);

  emitPosition(-1);
  emitPosition(8);
  stopWatch();
  emitPosition(9);

  expect(listener.mock.calls).toEqual([
    [
      {
        lat: 41.9,
        lng: -87.6,
        accuracyMeters: 8,
        timestampMs: 1_799_000_000_000,
      },
    ],
  ]);
  expect(geolocation.stopObserving).toHaveBeenCalledTimes(1);
});

test('iOS keeps its watch after an error and starts no service', async () => {
  const stopWatch = location.watchPosition(jest.fn());
  await location.startBackgroundTracking(notification);

  emitUnavailableError();
  jest.advanceTimersByTime(60_000);
  stopWatch();

  expect(geolocation.startObserving).toHaveBeenCalledTimes(1);
  expect(service.start).not.toHaveBeenCalled();
});

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  test('a watch restarts after an error that no fix follows', () => {
    const listener = jest.fn();
    const stopWatch = location.watchPosition(listener);

    emitUnavailableError();
    jest.advanceTimersByTime(15_000);
    emitPosition(8);
    stopWatch();

    expect(geolocation.startObserving).toHaveBeenCalledTimes(2);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('a stopped watch does not restart', () => {
    const stopWatch = location.watchPosition(jest.fn());

    emitUnavailableError();
    stopWatch();
    jest.advanceTimersByTime(60_000);

    expect(geolocation.startObserving).toHaveBeenCalledTimes(1);
  });

  test('concurrent calls start one location service', async () => {
    await Promise.all([
      location.startBackgroundTracking(notification),
      location.startBackgroundTracking(notification),
    ]);

    expect(service.start.mock.calls).toMatchObject([
      [{taskTitle: 'Run in progress', foregroundServiceType: ['location']}],
    ]);
  });

  test('the service never starts without the location permission', async () => {
    permissionStatus = 'requestable';

    await expect(
      location.startBackgroundTracking(notification),
    ).rejects.toThrow('location permission');
    expect(service.start).not.toHaveBeenCalled();
  });

  test('a start that Android silently refuses rejects and can be retried', async () => {
    service.start.mockResolvedValueOnce(null);

    await Promise.all([
      expect(location.startBackgroundTracking(notification)).rejects.toThrow(
        'timed out',
      ),
      jest.advanceTimersByTimeAsync(10_000),
    ]);
    await location.startBackgroundTracking(notification);

    expect(service.start).toHaveBeenCalledTimes(2);
  });
});
