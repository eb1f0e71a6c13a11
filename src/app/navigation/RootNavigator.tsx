import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo} from 'react';
import {useSession} from '@/entities/session/model/SessionContext';
import {LabelLookupScreen} from '@/features/label-lookup/ui/LabelLookupScreen';
import {PackingOrderScreen} from '@/features/packing-orders/ui/PackingOrderScreen';
import {DocumentScreen} from '@/features/paperwork/ui/DocumentScreen';
import {PdfViewerScreen} from '@/features/paperwork/ui/PdfViewerScreen';
import {PhotoCaptureScreen} from '@/features/paperwork/ui/PhotoCaptureScreen';
import {SignatureScreen} from '@/features/paperwork/ui/SignatureScreen';
import {SyncQueueScreen} from '@/features/settings/ui/SyncQueueScreen';
import {SignInScreen} from '@/features/sign-in/ui/SignInScreen';
import {StopFlowScreen} from '@/features/stop-flow/ui/StopFlowScreen';
import {WorkOrderScreen} from '@/features/work-order/ui/WorkOrderScreen';
import type {StackParams} from '@/shared/navigation/routes';
import {useTheme} from '@/shared/theme';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

function useNavigationTheme() {
  const {isDark, colors} = useTheme();

  return useMemo(
    () => ({
      ...(isDark ? DarkTheme : DefaultTheme),
      colors: {
        primary: colors.brand,
        background: colors.page,
        card: colors.card,
        text: colors.text,
        border: colors.border,
        notification: colors.danger,
      },
    }),
    [isDark, colors],
  );
}

export function RootNavigator() {
  const theme = useNavigationTheme();
  const driverId = useSession(session => session.account?.driver.id);

  if (driverId === undefined) {
    return <SignInScreen />;
  }
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="WorkOrder" component={WorkOrderScreen} />
        <Stack.Screen name="StopFlow" component={StopFlowScreen} />
        <Stack.Screen name="LabelLookup" component={LabelLookupScreen} />
        <Stack.Screen name="PackingOrder" component={PackingOrderScreen} />
        {/* A stroke from the screen's edge must not swipe the signature away. */}
        <Stack.Screen
          name="Signature"
          component={SignatureScreen}
          options={{gestureEnabled: false}}
        />
        <Stack.Screen name="Document" component={DocumentScreen} />
        <Stack.Screen name="PdfViewer" component={PdfViewerScreen} />
        <Stack.Screen name="PhotoCapture" component={PhotoCaptureScreen} />
        <Stack.Screen name="SyncQueue" component={SyncQueueScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
