import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';

import { NativeDateTimePicker } from './NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'InlinePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

const ACTIONS_BY_PLATFORM = {
  android: {
    confirmDate: (date) => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date),
    cancelPicker: () => DateTimePickerAndroid.open.mock.lastCall[0].onDismiss(),
  },
  ios: {
    confirmDate(date) {
      fireEvent(screen.UNSAFE_getByType('InlinePicker'), 'valueChange', {}, date);
      fireEvent.press(screen.getByText('OK'));
    },
    cancelPicker: () => fireEvent.press(screen.getByText('Annuler')),
  },
};
const { confirmDate, cancelPicker } = ACTIONS_BY_PLATFORM[Platform.OS];

function renderPicker() {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <NativeDateTimePicker
      mode="date"
      value={new Date('2027-03-22')}
      language="fr"
      confirmLabel="OK"
      cancelLabel="Annuler"
      {...handlers}
    />,
  );
  return handlers;
}

it('confirms the selected date', () => {
  const { onConfirm } = renderPicker();

  confirmDate(new Date('2027-03-01'));

  expect(onConfirm).toHaveBeenCalledWith(new Date('2027-03-01'));
});

it('reports a cancellation', () => {
  const { onCancel } = renderPicker();

  cancelPicker();

  expect(onCancel).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'android') {
  it('retries a refused dismissal when the app returns to the foreground', async () => {
    renderPicker();
    AppState.addEventListener.mockClear();
    DateTimePickerAndroid.dismiss
      .mockClear()
      .mockRejectedValueOnce(new Error('activity is stopped'));
    screen.unmount();
    await waitFor(() => expect(AppState.addEventListener).toHaveBeenCalled());

    AppState.addEventListener.mock.lastCall[1]('active');

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledTimes(2);
  });
}
