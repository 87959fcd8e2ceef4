import type { NativeStackNavigationOptions } from 'expo-router/native-stack';

import { useColors } from '@/providers/ThemeProvider';

/** Each screen draws its own header. */
export function useStackOptions(): NativeStackNavigationOptions {
  return { headerShown: false, contentStyle: { backgroundColor: useColors().background } };
}
