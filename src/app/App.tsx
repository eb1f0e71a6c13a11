import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import type {Platform} from '@/shared/platform';
import {PlatformProvider} from '@/shared/platform/PlatformContext';
import {ThemeProvider} from '@/shared/theme';
import {ToastProvider} from '@/shared/ui';
import {RootNavigator} from './navigation/RootNavigator';
import {ServicesProvider} from './services/ServicesProvider';
import {ErrorBoundary} from './startup/ErrorBoundary';
import {FailureScreen} from './startup/FailureScreen';
import {LaunchScreen} from './startup/LaunchScreen';
import {useStartup} from './startup/useStartup';

interface AppProps {
  createPlatform(): Promise<Platform>;
}

export function App({createPlatform}: AppProps) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeProvider>
            <StatusBar barStyle="light-content" />
            <AppContent createPlatform={createPlatform} />
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppContent({createPlatform}: AppProps) {
  const {startup, retryStartup, signInAgain} = useStartup(createPlatform);

  if (startup.status === 'starting') {
    return <LaunchScreen />;
  }
  if (startup.status === 'failed') {
    return (
      <FailureScreen
        titleKey="startupTitle"
        onRetry={retryStartup}
        onSignInAgain={signInAgain}
      />
    );
  }
  // The boundary is below the services, so a render error interrupts neither sync nor tracking.
  return (
    <ErrorBoundary>
      <PlatformProvider value={startup.platform}>
        <ToastProvider>
          <ServicesProvider services={startup.services}>
            <RootNavigator />
          </ServicesProvider>
        </ToastProvider>
      </PlatformProvider>
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({root: {flex: 1}});
