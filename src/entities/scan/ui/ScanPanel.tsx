import {useState} from 'react';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {MAX_CODE_LENGTH} from '@/shared/api/limits';
import {useTranslation} from '@/shared/i18n';
import {usePlatform} from '@/shared/platform/PlatformContext';
import {useCameraPermission} from '@/shared/platform/useCameraPermission';
import {Banner} from '@/shared/ui';
import {
  findCodeError,
  type CodeError,
  type ScanInput,
} from '../model/scanEvent';
import {CodeField} from './CodeField';
import {useReadFilter} from './useReadFilter';
import type {SequencedScanFeedback} from '../model/useScanFeedback';
import {Viewfinder} from './Viewfinder';

const RESULT_APPEARANCE = {
  accepted: {tone: 'success', icon: 'check-circle'},
  duplicate: {tone: 'warning', icon: 'alert'},
  unknown: {tone: 'danger', icon: 'close-circle'},
  undone: {tone: 'info', icon: 'undo-variant'},
} as const;

interface ScanPanelProps {
  feedback: SequencedScanFeedback | null;
  /** Ignores the camera, as while a sheet covers the screen. */
  isPaused?: boolean;
  /** Receives only valid codes, from the camera and the typed field alike. */
  onScan(input: ScanInput): void;
}

export function ScanPanel({feedback, isPaused, onScan}: ScanPanelProps) {
  const {t} = useTranslation(['scan', 'common']);
  const {haptics, permissions} = usePlatform();
  const permission = useCameraPermission();
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);
  const isNewRead = useReadFilter(isKeyboardVisible);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [codeError, setCodeError] = useState<CodeError | null>(null);
  const isCameraAvailable = permission !== 'denied' && !hasCameraFailed;

  function submitInput(input: ScanInput) {
    const error = findCodeError(input.rawCode);
    // A wedge scanner that ends with CR LF submits twice; the blank must not hide the result.
    if (error === 'empty' && feedback) {
      return;
    }
    setCodeError(error);
    if (error) {
      haptics.vibrate('error');
    } else {
      onScan(input);
    }
  }

  function handleCameraRead(rawCode: string) {
    if (isNewRead(rawCode) && !isPaused) {
      submitInput({rawCode, method: 'camera'});
    }
  }

  function renderCamera() {
    if (permission === 'denied') {
      return (
        <Banner
          tone="neutral"
          icon="camera-off"
          message={t('cameraOff')}
          action={{
            label: t('common:openSettings'),
            onPress: () => permissions.openSystemSettings(),
          }}
        />
      );
    }
    if (hasCameraFailed) {
      return (
        <Banner
          tone="warning"
          icon="camera-off"
          message={t('cameraFailed')}
          action={{
            label: t('common:retry'),
            onPress: () => setHasCameraFailed(false),
          }}
        />
      );
    }
    return (
      <Viewfinder
        hasPermission={permission === 'granted'}
        onCodeRead={handleCameraRead}
        onError={() => setHasCameraFailed(true)}
      />
    );
  }

  function renderMessage() {
    if (codeError) {
      return (
        <Banner
          tone="danger"
          message={t(`codeError.${codeError}`, {maximum: MAX_CODE_LENGTH})}
        />
      );
    }
    if (feedback) {
      const {sequence, result, ...content} = feedback;
      return (
        <Banner key={sequence} {...RESULT_APPEARANCE[result]} {...content} />
      );
    }
    return isCameraAvailable ? (
      <Banner tone="neutral" icon="barcode-scan" message={t('hint')} />
    ) : null;
  }

  // The keyboard leaves room for little more than the result and the field.
  return (
    <>
      {!isKeyboardVisible && renderCamera()}
      {renderMessage()}
      <CodeField
        shouldFocus={!isCameraAvailable && !isPaused}
        onSubmit={rawCode => submitInput({rawCode, method: 'typed'})}
      />
      {isKeyboardVisible && !isCameraAvailable && renderCamera()}
    </>
  );
}
