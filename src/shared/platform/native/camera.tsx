import {useImperativeHandle, useRef} from 'react';
import {StyleSheet} from 'react-native';
import {
  Camera as CameraKitView,
  CameraType,
  type CameraApi,
} from 'react-native-camera-kit';
import type {BarcodeCameraProps, Camera, PhotoCameraProps} from '../media';
import {withTimeout} from './withTimeout';

const SCAN_INTERVAL_MS = 300;
const CAPTURE_TIMEOUT_MS = 10_000;

// Every prop except `torchMode` stays constant: on Android, a change rebinds the camera and resets the torch.
function BarcodeCameraView({
  isTorchOn,
  onCodeRead,
  onError,
}: BarcodeCameraProps) {
  return (
    <CameraKitView
      style={StyleSheet.absoluteFill}
      cameraType={CameraType.Back}
      resizeMode="cover"
      scanBarcode
      scanThrottleDelay={SCAN_INTERVAL_MS}
      torchMode={isTorchOn ? 'on' : 'off'}
      onReadCode={({nativeEvent: {codeStringValue}}) => {
        // Android reports null for a code that holds no text.
        if (codeStringValue) {
          onCodeRead(codeStringValue);
        }
      }}
      onError={() => onError()}
    />
  );
}

function PhotoCameraView({ref}: PhotoCameraProps) {
  const cameraRef = useRef<CameraApi>(null);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      if (!cameraRef.current) {
        throw new Error('capturePhoto needs a mounted PhotoCameraView');
      }
      // On Android, `capture` never settles while the camera is not bound.
      const photo = await withTimeout(
        cameraRef.current.capture(),
        CAPTURE_TIMEOUT_MS,
        'Capturing a photo',
      );
      return photo.uri;
    },
  }));

  return (
    <CameraKitView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      cameraType={CameraType.Back}
      resizeMode="contain"
      flashMode="auto"
    />
  );
}

export const camera: Camera = {BarcodeCameraView, PhotoCameraView};
