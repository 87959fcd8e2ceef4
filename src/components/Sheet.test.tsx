import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createTestApp } from '@test/renderApp';
import { act, render, screen } from '@testing-library/react-native';
import { NavigationContext } from 'expo-router/react-navigation';
import { BackHandler, Text } from 'react-native';

import { RuntimeProvider } from '@/providers/RuntimeProvider';

import { Sheet } from './Sheet';

// Metro bundles the source. The worklets of the CommonJS build capture all of react-native.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));

// The test renderer has no native view for the library to look up.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

/** Jest has no layout events, so the sheet stays in the state before its opening animation. */
async function renderSheet() {
  const { runtime } = createTestApp();
  await runtime.ready;
  const onDismiss = jest.fn();
  const navigation = { isFocused: () => true, addListener: jest.fn(() => jest.fn()) };

  function Providers({ children }) {
    return (
      <RuntimeProvider runtime={runtime}>
        <BottomSheetModalProvider>
          <NavigationContext value={navigation}>{children}</NavigationContext>
        </BottomSheetModalProvider>
      </RuntimeProvider>
    );
  }

  render(
    <Sheet onDismiss={onDismiss}>
      <Text>Filtres</Text>
    </Sheet>,
    { wrapper: Providers },
  );
  await screen.findByText('Filtres');
  return { onDismiss, navigation };
}

it('removes its content when it is unmounted before it has opened', async () => {
  await renderSheet();

  screen.rerender(<Text>Accueil</Text>);

  expect(screen.queryByText('Filtres')).toBeNull();
});

it('does not call onDismiss after it is unmounted', async () => {
  const { onDismiss } = await renderSheet();

  screen.rerender(<Text>Accueil</Text>);

  expect(onDismiss).not.toHaveBeenCalled();
});

it("calls onDismiss on Android's back button", async () => {
  const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
  const { onDismiss } = await renderSheet();

  act(() => void addListenerSpy.mock.lastCall[1]());

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

it('calls onDismiss when its screen loses focus', async () => {
  const { onDismiss, navigation } = await renderSheet();
  const [, emitBlur] = navigation.addListener.mock.calls.find(([type]) => type === 'blur');

  act(() => emitBlur());

  expect(onDismiss).toHaveBeenCalledTimes(1);
});
