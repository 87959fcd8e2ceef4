import { useRouter } from 'expo-router';
import { useCallback, useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Goes back, or to the start screen when a deep link opened this screen first. */
export function useGoBack(): () => void {
  const router = useRouter();
  return useCallback(() => (router.canGoBack() ? router.back() : router.replace('/')), [router]);
}

/** While `isEnabled`, Android's back button calls `onBack` instead of leaving the screen. */
export function useHardwareBack(isEnabled: boolean, onBack: () => void): void {
  const handleBack = useEffectEvent(() => {
    onBack();
    return true;
  });
  useEffect(() => {
    const subscription = isEnabled
      ? BackHandler.addEventListener('hardwareBackPress', () => handleBack())
      : undefined;
    return () => subscription?.remove();
  }, [isEnabled]);
}
