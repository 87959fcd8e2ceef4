import { useFocusEffect } from 'expo-router';

import { useGoBack } from '@/hooks/useGoBack';

/** Closes a screen whose record is gone, for example after a change on another device. */
export function BackRedirect(): null {
  useFocusEffect(useGoBack());
  return null;
}
