import type { ReactElement } from 'react';
import { View } from 'react-native';

/** A test reports a state with `fireEvent(screen.getByTestId('stream-video'), 'stateChange', state)`. */
export function FakeStreamVideo(): ReactElement {
  return <View testID="stream-video" />;
}
