import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Makes Android's back button call `onBack`. Without `onBack` the button leaves the app. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  useEffect(() => {
    if (!onBack) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
