import {
  Camera,
  MapView,
  MarkerView,
  setAccessToken,
  setTelemetryEnabled,
} from '@rnmapbox/maps';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {createMaps} from './maps';

jest.mock('@rnmapbox/maps', () => ({
  Camera: jest.fn(() => null),
  MapView: jest.fn(({children}) => children),
  MarkerView: jest.fn(({children}) => children),
  StyleURL: {},
  setAccessToken: jest.fn(async token => token),
  setTelemetryEnabled: jest.fn(),
}));

const createProps = () => ({
  markers: [
    {
      id: 'stop-1',
      lat: 41,
      lng: -87,
      isSelected: false,
      accessibilityLabel: 'Stop 1',
      content: <Text>1</Text>,
    },
  ],
  driverPosition: null,
  isDark: false,
  onMarkerPress: jest.fn(),
  onLoad: jest.fn(),
  onError: jest.fn(),
});

beforeEach(() => jest.clearAllMocks());

test.each([
  ['pk.public', true],
  ['sk.secret', false],
  ['', false],
])('with the token "%s", isConfigured is %s', (token, expected) => {
  expect(createMaps(token).isConfigured).toBe(expected);
});

test('sets the token, then disables telemetry, then mounts the map', async () => {
  let resolveToken;
  setAccessToken.mockReturnValueOnce(
    new Promise(resolve => (resolveToken = resolve)),
  );
  const maps = createMaps('pk.public');
  await render(<maps.MapView {...createProps()} />);
  expect(setTelemetryEnabled).not.toHaveBeenCalled();
  expect(MapView).not.toHaveBeenCalled();

  await act(async () => resolveToken('pk.public'));

  expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
  expect(MapView).toHaveBeenCalled();
});

test('a marker is at longitude, latitude and reports its id', async () => {
  const maps = createMaps('pk.public');
  const props = createProps();
  await render(<maps.MapView {...props} />);

  await fireEvent.press(await screen.findByLabelText('Stop 1'));

  expect(MarkerView.mock.lastCall[0].coordinate).toEqual([-87, 41]);
  expect(props.onMarkerPress).toHaveBeenCalledWith('stop-1');
});

test('a new driver position does not move the camera', async () => {
  const maps = createMaps('pk.public');
  await render(<maps.MapView {...createProps()} />);
  await screen.findByLabelText('Stop 1');
  const {bounds} = Camera.mock.lastCall[0];

  await screen.rerender(
    <maps.MapView {...createProps()} driverPosition={{lat: 42, lng: -88}} />,
  );

  expect(Camera.mock.lastCall[0].bounds).toBe(bounds);
});
