import { useRouter } from 'expo-router';
import { NavigationContext } from 'expo-router/react-navigation';
import { use, useCallback, useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Goes back, or to the start screen when a deep link opened this screen first. */
export function useGoBack(): () => void {
  const router = useRouter();
  return useCallback(() => (router.canGoBack() ? router.back() : router.replace('/')), [router]);
}

/** While `isEnabled`, Android's back button calls `onBack` instead of leaving the screen. */
export function useHardwareBack(isEnabled: boolean, onBack: () => void): void {
  // Undefined on the lock screen, which is outside the navigator.
  const navigation = use(NavigationContext);
  const handleBack = useEffectEvent(() => {
    // A stack keeps covered screens mounted, and BackHandler calls their listeners too.
    if (navigation && !navigation.isFocused()) {
      return false;
    }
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
