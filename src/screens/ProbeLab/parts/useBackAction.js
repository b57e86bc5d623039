import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While the component is mounted, Android's back button calls `onBack` instead of leaving the screen. */
export function useBackAction(onBack) {
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onBack]);
}
