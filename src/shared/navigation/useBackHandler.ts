import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useLayoutEffect, useRef} from 'react';
import {BackHandler, Platform} from 'react-native';

/** While the screen is focused and `isEnabled`, Android's back action calls `onBack` instead of leaving. */
export function useBackHandler(isEnabled: boolean, onBack: () => void): void {
  const onBackRef = useRef(onBack);
  useLayoutEffect(() => {
    onBackRef.current = onBack;
  });

  useFocusEffect(
    useCallback(() => {
      if (!isEnabled || Platform.OS !== 'android') {
        return;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          onBackRef.current();
          return true;
        },
      );
      return () => subscription.remove();
    }, [isEnabled]),
  );
}
