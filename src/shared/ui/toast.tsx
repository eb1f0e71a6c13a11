import {OverlayProvider} from '@gluestack-ui/overlay';
import {
  createToastHook,
  ToastProvider as GluestackToastProvider,
} from '@gluestack-ui/toast';
import {useCallback, type PropsWithChildren} from 'react';
import {Platform, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {radii, spacing, useTheme, type Tone} from '@/shared/theme';
import {Banner} from './Banner';

const TOAST_DURATION_MS = 4000;

export function ToastProvider({children}: PropsWithChildren) {
  return (
    <OverlayProvider>
      <GluestackToastProvider>{children}</GluestackToastProvider>
    </OverlayProvider>
  );
}

function ToastFrame({children}: PropsWithChildren) {
  const {width} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  // The library's SafeAreaView applies the top inset on iOS only.
  const topInset = Platform.OS === 'ios' ? 0 : insets.top;

  return (
    <View
      style={[
        styles.frame,
        {width: width - 2 * spacing.lg, marginTop: topInset + spacing.xs},
      ]}>
      {children}
    </View>
  );
}

function ToastMessage({tone, message}: {tone: Tone; message: string}) {
  const {colors} = useTheme();

  return (
    <View style={[styles.message, {backgroundColor: colors[`${tone}Tint`]}]}>
      <Banner tone={tone} message={message} />
    </View>
  );
}

// The library never removes a toast unless it is given a presence component.
function ToastPresence({children}: PropsWithChildren) {
  return children;
}

const useGluestackToast = createToastHook(ToastFrame, ToastPresence);

/** Returns a stable function that shows a message over the header, in place of the previous one. */
export function useToast(): (message: string, tone: Tone) => void {
  const {show, closeAll} = useGluestackToast();

  return useCallback(
    (message, tone) => {
      closeAll();
      show({
        placement: 'top',
        duration: TOAST_DURATION_MS,
        render: () => <ToastMessage tone={tone} message={message} />,
      });
    },
    [show, closeAll],
  );
}

const styles = StyleSheet.create({
  // Tall enough to cover the header's title and subtitle instead of cutting through them.
  message: {
    justifyContent: 'center',
    minHeight: 60,
    borderRadius: radii.control,
  },
  frame: {
    borderRadius: radii.control,
    boxShadow: '0 4px 16px #00000040',
    pointerEvents: 'none',
  },
});
