import {nativeModules} from '../../../../dev/testing/nativeModules';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {camera} from './camera';

const {BarcodeCameraView, PhotoCameraView} = camera;

afterEach(() => jest.useRealTimers());

test('reports codes, and skips the null value of a binary code', async () => {
  const onCodeRead = jest.fn();
  await render(
    <BarcodeCameraView
      isTorchOn={false}
      onCodeRead={onCodeRead}
      onError={jest.fn()}
    />,
  );

  for (const codeStringValue of [null, ']C100106141411234567897']) {
    await fireEvent(screen.root, 'readCode', {
      nativeEvent: {codeStringValue, codeFormat: 'code-128'},
    });
  }

  expect(onCodeRead.mock.calls).toEqual([[']C100106141411234567897']]);
});

test('the patched camera view receives its defaults although React freezes props', async () => {
  await render(
    <BarcodeCameraView isTorchOn onCodeRead={jest.fn()} onError={jest.fn()} />,
  );

  expect(screen.root.props).toMatchObject({
    torchMode: 'on',
    scanThrottleDelay: 300,
    zoom: -1,
  });
});

test('capturePhoto resolves the file URI', async () => {
  nativeModules.RNCameraKitModule.capture = async () => ({
    uri: 'file:///cache/ckcap1.jpg',
    name: 'ckcap1.jpg',
  });
  const ref = createRef();
  await render(<PhotoCameraView ref={ref} />);

  expect(await ref.current.capturePhoto()).toBe('file:///cache/ckcap1.jpg');
});

test('capturePhoto rejects when the native promise never settles', async () => {
  nativeModules.RNCameraKitModule.capture = () => new Promise(() => {});
  const ref = createRef();
  await render(<PhotoCameraView ref={ref} />);
  jest.useFakeTimers();

  const photo = ref.current.capturePhoto();
  jest.advanceTimersByTime(10_000);

  await expect(photo).rejects.toThrow('timed out');
});
