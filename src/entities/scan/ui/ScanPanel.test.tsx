import {NavigationContainer} from '@react-navigation/native';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {MAX_CODE_LENGTH} from '@/shared/api/limits';
import {PlatformProvider} from '@/shared/platform/PlatformContext';
import {createFakeCorePlatform} from '../../../../dev/fakes/createFakeCorePlatform';
import {createFakeHaptics} from '../../../../dev/fakes/fakeDevice';
import {ScanPanel} from './ScanPanel';

async function renderPanel({
  isKeyboardVisible = false,
  isPaused = false,
  permission = 'granted',
} = {}) {
  jest
    .mocked(useKeyboardState)
    .mockImplementation(select => select({isVisible: isKeyboardVisible}));
  const BarcodeCameraView = jest.fn(() => null);
  const platform = {
    ...(await createFakeCorePlatform({serverUrl: 'https://server.test'})),
    haptics: createFakeHaptics(),
    camera: {BarcodeCameraView},
  };
  platform.permissions.setStatus('camera', permission);
  const onScan = jest.fn();
  await render(
    <PlatformProvider value={platform}>
      <NavigationContainer>
        <ScanPanel feedback={null} isPaused={isPaused} onScan={onScan} />
      </NavigationContainer>
    </PlatformProvider>,
  );
  const getCameraProps = () => BarcodeCameraView.mock.lastCall[0];
  const readCode = code => act(() => getCameraProps().onCodeRead(code));
  return {onScan, getCameraProps, readCode};
}

test('prompts for the camera permission and then passes on reads', async () => {
  const {onScan, readCode} = await renderPanel({permission: 'requestable'});

  await readCode('PKG-1');

  expect(onScan.mock.calls).toEqual([[{rawCode: 'PKG-1', method: 'camera'}]]);
});

test('ignores the camera while paused', async () => {
  const {onScan, readCode} = await renderPanel({isPaused: true});

  await readCode('PKG-1');

  expect(onScan).not.toHaveBeenCalled();
});

test('names the limit for a code that is too long, and does not pass it on', async () => {
  const {onScan, readCode} = await renderPanel();

  await readCode('A'.repeat(MAX_CODE_LENGTH + 1));

  expect(screen.getByText(/over 512 characters/)).toBeTruthy();
  expect(onScan).not.toHaveBeenCalled();
});

test('the flashlight button turns the torch on', async () => {
  const {getCameraProps} = await renderPanel();

  await fireEvent.press(screen.getByLabelText('Turn flashlight on'));

  expect(getCameraProps().isTorchOn).toBe(true);
});

test('hides the viewfinder while the keyboard is open', async () => {
  await renderPanel({isKeyboardVisible: true});

  expect(screen.queryByLabelText('Camera viewfinder')).toBeNull();
  expect(screen.getByLabelText('Type code')).toBeTruthy();
});

test('keeps the camera-off note while the keyboard is open', async () => {
  await renderPanel({isKeyboardVisible: true, permission: 'blocked'});

  expect(
    screen.getByText('Camera off – type codes or enable in Settings.'),
  ).toBeTruthy();
});
