import { renderHook } from '@testing-library/react-native';
import { NavigationContext } from 'expo-router/react-navigation';
import { BackHandler } from 'react-native';

import { useHardwareBack } from './useGoBack';

it.each([true, false])(
  'handles the back button only on a focused screen (isFocused: %s)',
  (isFocused) => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    renderHook(() => useHardwareBack(true, jest.fn()), {
      wrapper: ({ children }) => (
        <NavigationContext value={{ isFocused: () => isFocused }}>{children}</NavigationContext>
      ),
    });
    const [, pressBackButton] = addListener.mock.lastCall;

    expect(pressBackButton()).toBe(isFocused);
  },
);
