import { Delius_400Regular } from '@expo-google-fonts/delius/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { PatrickHand_400Regular } from '@expo-google-fonts/patrick-hand/400Regular';
import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import { Stack, type ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { CrashScreen } from '@/components/CrashScreen';
import { LockGate } from '@/components/privacy/LockGate';
import { SessionBoundary } from '@/components/privacy/SessionBoundary';
import { UnreadableDataScreen } from '@/components/sync/UnreadableDataScreen';
import { useStackOptions } from '@/hooks/useStackOptions';
import { useRuntime, useServices } from '@/providers/RuntimeProvider';
import { getActiveAccount } from '@/stores/sessionStore';

const FONT_ASSETS = {
  Delius_400Regular,
  Inter_600SemiBold,
  PatrickHand_400Regular,
  ...Feather.font,
};

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  const { system } = useServices();
  useEffect(() => system.hideSplashScreen(), [system]);
  return (
    <KeyboardProvider>
      <CrashScreen onRetry={retry} />
    </KeyboardProvider>
  );
}

function RootNavigator(): ReactElement {
  const account = useStore(useRuntime().session, getActiveAccount);
  const role = account?.getProfile().role;
  return (
    <Stack
      screenOptions={useStackOptions()}
      screenLayout={({ children }) => <SessionBoundary>{children}</SessionBoundary>}
    >
      <Stack.Screen name="index" />
      <Stack.Protected guard={!account || account.isGuest}>
        <Stack.Screen name="(onboarding)" />
      </Stack.Protected>
      <Stack.Protected guard={role === 'member'}>
        <Stack.Screen name="(member)" />
      </Stack.Protected>
      <Stack.Protected guard={role === 'pro'}>
        <Stack.Screen name="(pro)" />
      </Stack.Protected>
      <Stack.Protected guard={account !== null}>
        <Stack.Screen name="(account)" />
      </Stack.Protected>
    </Stack>
  );
}

export default function RootLayout(): ReactElement | null {
  const { session, services } = useRuntime();
  const status = useStore(session, (state) => state.status);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = status !== 'loading' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) {
      services.system.hideSplashScreen();
    }
  }, [isReady, services]);

  if (!isReady) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <StatusBar style="auto" />
        {status === 'unreadable' ? (
          <UnreadableDataScreen />
        ) : (
          <LockGate>
            <RootNavigator />
          </LockGate>
        )}
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
