import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Replaces the action of Android's back button while `onBack` is defined. */
export function useBackHandler(onBack: (() => void) | undefined): void {
  useEffect(() => {
    if (!onBack) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
