import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useTranslation} from '@/shared/i18n';
import type {BarcodeCameraProps} from '@/shared/platform';
import {usePlatform} from '@/shared/platform/PlatformContext';
import {createStyles, radii, spacing} from '@/shared/theme';
import {IconButton} from '@/shared/ui';

const WINDOW_HEIGHT_FRACTION = 0.2;

type CameraEvents = Omit<BarcodeCameraProps, 'isTorchOn'>;

export function Viewfinder({
  hasPermission,
  ...events
}: CameraEvents & {hasPermission: boolean}) {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const {height} = useWindowDimensions();

  // Android's camera stops decoding once another screen has covered it.
  return (
    <View
      style={[styles.viewfinder, {height: height * WINDOW_HEIGHT_FRACTION}]}>
      {hasPermission && isFocused && <LiveCamera {...events} />}
    </View>
  );
}

// The torch state ends with the camera, because Android ignores a torch that is on at mount.
function LiveCamera(events: CameraEvents) {
  const {t} = useTranslation('scan');
  const styles = useStyles();
  const {BarcodeCameraView} = usePlatform().camera;
  const [isTorchOn, setIsTorchOn] = useState(false);

  return (
    <>
      <View style={StyleSheet.absoluteFill}>
        <BarcodeCameraView {...events} isTorchOn={isTorchOn} />
      </View>
      <View
        accessible
        role="img"
        aria-label={t('viewfinder')}
        style={styles.frame}
      />
      <View style={styles.torch}>
        <IconButton
          icon="flashlight"
          label={t(isTorchOn ? 'torchOff' : 'torchOn')}
          color={isTorchOn ? 'viewfinder' : 'onViewfinder'}
          background={isTorchOn ? 'onViewfinder' : 'scrim'}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </>
  );
}

const useStyles = createStyles(colors => ({
  viewfinder: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 128,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.viewfinder,
  },
  frame: {
    width: '54%',
    height: '54%',
    borderWidth: 3,
    borderColor: colors.onViewfinder,
    borderRadius: radii.control,
    pointerEvents: 'none',
  },
  torch: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
}));
