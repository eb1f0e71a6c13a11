import {useEffect, useEffectEvent, useImperativeHandle, useMemo} from 'react';
import type {
  BarcodeCameraProps,
  Camera,
  PhotoCameraProps,
} from '@/shared/platform';
import {drawBillOfLading} from './drawBillOfLading';
import {encodeJpeg} from './fakeImages';
import {getSettings, usePreviewStore} from './previewStore';

const READ_INTERVAL_MS = 300;

function BarcodeCameraView({
  isTorchOn,
  onCodeRead,
  onError,
}: BarcodeCameraProps) {
  const label = usePreviewStore(state => state.visibleLabel);
  const isBroken = usePreviewStore(state => state.settings.isCameraBroken);
  const reportCode = useEffectEvent(onCodeRead);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    usePreviewStore.setState({isBarcodeCameraMounted: true});
    return () => usePreviewStore.setState({isBarcodeCameraMounted: false});
  }, []);

  useEffect(() => {
    if (isBroken) {
      reportError();
    } else if (label !== null) {
      reportCode(label);
      const timer = setInterval(() => reportCode(label), READ_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [isBroken, label]);

  return (
    <div className="viewfinder" data-torch={isTorchOn} aria-hidden>
      {label !== null && <div className="shipping-label" data-code={label} />}
    </div>
  );
}

function PhotoCameraView({ref}: PhotoCameraProps) {
  const photoUri = useMemo(() => encodeJpeg(drawBillOfLading(1, 1)), []);
  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      if (getSettings().isCameraBroken) {
        throw new Error('The camera failed to capture a photo');
      }
      return photoUri;
    },
  }));
  return (
    <div className="viewfinder" aria-hidden>
      <img src={photoUri} alt="" />
    </div>
  );
}

export const fakeCamera: Camera = {BarcodeCameraView, PhotoCameraView};
