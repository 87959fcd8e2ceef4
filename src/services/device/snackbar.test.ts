import { AppState, Keyboard, Platform } from 'react-native';
import { Snackbar } from 'react-native-snackbar';

import { createSnackbarService, DIALOG_CLOSE_TIMEOUT_MS } from './snackbar';

jest.mock('react-native-snackbar', () => ({ Snackbar: { show: jest.fn(), dismiss: jest.fn() } }));
jest.mock('react-native-safe-area-context', () => ({
  initialWindowMetrics: { insets: { bottom: 34 } },
}));

const MESSAGE = { text: 'Supprimé' };

function emitWindowFocus() {
  const [, listener] = AppState.addEventListener.mock.calls.findLast(([type]) => type === 'focus');
  listener();
}

beforeEach(() => {
  jest.useFakeTimers();
  Snackbar.show.mockClear();
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it('shows a snackbar again when its dialog closes', () => {
    createSnackbarService().showSnackbar(MESSAGE);

    emitWindowFocus();

    expect(Snackbar.show.mock.calls).toMatchObject([[MESSAGE], [MESSAGE]]);
  });

  it('does not repeat a snackbar after the timeout', () => {
    createSnackbarService().showSnackbar(MESSAGE);
    jest.advanceTimersByTime(DIALOG_CLOSE_TIMEOUT_MS);

    emitWindowFocus();

    expect(Snackbar.show).toHaveBeenCalledTimes(1);
  });

  it('does not repeat a dismissed snackbar', () => {
    const service = createSnackbarService();
    service.showSnackbar(MESSAGE);
    service.dismissSnackbar();

    emitWindowFocus();

    expect(Snackbar.show).toHaveBeenCalledTimes(1);
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  it('adds the bottom safe area to the margin', () => {
    createSnackbarService().showSnackbar(MESSAGE);

    expect(Snackbar.show.mock.lastCall[0].marginBottom).toBe(34 + 80);
  });

  it('adds the height of an open keyboard to the margin', () => {
    jest.spyOn(Keyboard, 'metrics').mockReturnValueOnce({ height: 300 });

    createSnackbarService().showSnackbar(MESSAGE);

    expect(Snackbar.show.mock.lastCall[0].marginBottom).toBe(300 + 80);
  });
});
