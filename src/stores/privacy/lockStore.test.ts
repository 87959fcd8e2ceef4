import { MINUTE_MS, SECOND_MS } from '@shared/time';
import { createMemberApp, OTHER_PIN, PIN } from '@test/privacyHelpers';
import { START_TIME } from '@test/renderApp';

/** A member whose clock and uptime move only through `advanceTime`. */
async function createFrozenApp(options = {}) {
  const elapsed = { clockMs: 0, uptimeMs: 0 };
  const app = await createMemberApp({
    ...options,
    overrideServices: () => ({
      clock: { now: () => new Date(Date.parse(START_TIME) + elapsed.clockMs) },
      getUptimeMs: () => elapsed.uptimeMs,
    }),
  });
  return Object.assign(app, {
    advanceTime(clockMs, uptimeMs = clockMs) {
      elapsed.clockMs += clockMs;
      elapsed.uptimeMs += uptimeMs;
    },
  });
}

function stayInBackground(app, clockMs, uptimeMs) {
  app.phone.setSwitch('app', 'background');
  app.advanceTime(clockMs, uptimeMs);
  app.phone.setSwitch('app', 'foreground');
}

function isLocked(app) {
  return app.runtime.lock.getState().isLocked;
}

/** Resolves with `accepted` or the error code. */
function attemptPin(app, pin) {
  return app.runtime.lock.unlockWithPin(pin).then(
    () => 'accepted',
    (error) => error.code,
  );
}

async function createThrottledApp() {
  const app = await createFrozenApp();
  await Promise.all(Array.from({ length: 5 }, () => attemptPin(app, OTHER_PIN)));
  return app;
}

describe('locking', () => {
  it.each([
    ['4:59', 299 * SECOND_MS, 299 * SECOND_MS, false],
    ['5:00', 300 * SECOND_MS, 300 * SECOND_MS, true],
    ['5:00 of sleep, which uptime does not count', 5 * MINUTE_MS, 0, true],
    ['a clock set to before the departure', -SECOND_MS, 0, true],
    ['an hour, with the clock set back to show a minute', MINUTE_MS, 60 * MINUTE_MS, true],
  ])(
    'returning from the background after %s',
    async (_description, clockMs, uptimeMs, expected) => {
      const app = await createFrozenApp();

      stayInBackground(app, clockMs, uptimeMs);

      expect(isLocked(app)).toBe(expected);
    },
  );

  it('never locks without a PIN', async () => {
    const app = await createFrozenApp({ pin: null });

    stayInBackground(app, 60 * MINUTE_MS);

    expect(isLocked(app)).toBe(false);
  });

  it('locks on a cold start', async () => {
    const app = await createFrozenApp();

    await app.restartProcess();

    expect(isLocked(app)).toBe(true);
  });

  it('keeps a hash of the PIN in the secret store', async () => {
    const app = await createFrozenApp();

    const storedPin = JSON.parse(await app.services.secrets.readSecret(`pin.${app.account.id}`));

    expect(storedPin.hash).toMatch(/^[0-9a-f]{64}$/);
    expect(Object.values(storedPin)).not.toContain(PIN);
  });
});

describe('after five incorrect PINs', () => {
  it.each([
    ['29 s', 29 * SECOND_MS, 29 * SECOND_MS, 'pin_throttled'],
    ['30 s', 30 * SECOND_MS, 30 * SECOND_MS, 'accepted'],
    ['the clock is set forward', 60 * MINUTE_MS, SECOND_MS, 'pin_throttled'],
    ['30 s with the clock set back', -60 * MINUTE_MS, 30 * SECOND_MS, 'accepted'],
  ])('the correct PIN after %s', async (_description, clockMs, uptimeMs, expected) => {
    const app = await createThrottledApp();

    app.advanceTime(clockMs, uptimeMs);

    expect(await attemptPin(app, PIN)).toBe(expected);
  });

  it('a restart does not end the delay', async () => {
    const app = await createThrottledApp();

    await app.restartProcess();

    expect(await attemptPin(app, PIN)).toBe('pin_throttled');
  });

  it('the sixth failure starts a longer delay', async () => {
    const app = await createThrottledApp();
    app.advanceTime(30 * SECOND_MS);

    await expect(app.runtime.lock.unlockWithPin(OTHER_PIN)).rejects.toMatchObject({
      retryAfterSeconds: 60,
    });
  });
});

describe('biometric unlock', () => {
  it.each([
    [false, 'accepts', true],
    [true, 'refuses', true],
    [true, 'accepts', false],
  ])('chosen: %s, sensor %s: isLocked is %s', async (isChosen, sensorState, expected) => {
    const app = await createFrozenApp();
    if (isChosen) {
      await app.runtime.lock.setBiometricUnlock(true);
    }
    await app.restartProcess();
    app.phone.setSwitch('biometrics', sensorState);

    await app.runtime.lock.unlockWithBiometrics({
      promptMessage: 'Karité',
      cancelLabel: 'Annuler',
    });

    expect(isLocked(app)).toBe(expected);
  });
});
