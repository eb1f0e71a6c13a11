import {useIsFocused} from '@react-navigation/native';
import {useRef} from 'react';
import {View} from 'react-native';
import {getTargetName} from '@/entities/paperwork/model/target';
import {usePageCapture} from '@/entities/paperwork/model/usePageCapture';
import {CaptureBanner} from '@/entities/paperwork/ui/CaptureBanner';
import {useWork} from '@/entities/work/model/WorkContext';
import {useTranslation} from '@/shared/i18n';
import type {ScreenProps} from '@/shared/navigation/routes';
import type {PhotoCameraHandle} from '@/shared/platform';
import {usePlatform} from '@/shared/platform/PlatformContext';
import {useCameraPermission} from '@/shared/platform/useCameraPermission';
import {createStyles, radii, spacing} from '@/shared/theme';
import {Button, EmptyState, Header, Screen} from '@/shared/ui';

export function PhotoCaptureScreen({
  navigation,
  route,
}: ScreenProps<'PhotoCapture'>) {
  const {t} = useTranslation(['paperwork', 'common']);
  const styles = useStyles();
  const {camera, permissions} = usePlatform();
  const {documentId = null, ...target} = route.params;
  const targetName = useWork(state => getTargetName(state, target.targetId));
  const permission = useCameraPermission();
  const isFocused = useIsFocused();
  const cameraRef = useRef<PhotoCameraHandle>(null);
  const {takePhoto, isCapturing, failure} = usePageCapture(target, documentId);
  const header = (
    <Header
      title={t('takePhoto')}
      subtitle={targetName}
      onBack={navigation.goBack}
    />
  );

  if (permission === 'denied') {
    return (
      <Screen
        header={header}
        footer={
          <Button
            icon="draw"
            label={t('addSignature')}
            onPress={() => navigation.replace('Signature', route.params)}
          />
        }>
        <EmptyState
          icon="camera-off"
          tone="warning"
          title={t('photo.deniedTitle')}
          description={t('photo.deniedDescription')}
          action={{
            label: t('common:openSettings'),
            onPress: permissions.openSystemSettings,
          }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={header}
      footer={
        <Button
          icon="camera"
          label={t('photo.capture')}
          isDisabled={permission !== 'granted'}
          isBusy={isCapturing}
          onPress={() =>
            takePhoto(
              async () => cameraRef.current?.capturePhoto(),
              () => navigation.isFocused() && navigation.goBack(),
            )
          }
        />
      }>
      <View style={styles.content}>
        <View style={styles.viewfinder}>
          {permission === 'granted' && isFocused && (
            <camera.PhotoCameraView ref={cameraRef} />
          )}
        </View>
        <CaptureBanner isCapturing={false} failure={failure} />
      </View>
    </Screen>
  );
}

const useStyles = createStyles(colors => ({
  content: {flex: 1, gap: spacing.md, padding: spacing.lg},
  viewfinder: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.featured,
    backgroundColor: colors.viewfinder,
  },
}));
