import { useEffect, useState, type ReactElement } from 'react';

import type { Schemas } from '@/types/models';

import type { Preview } from '../preview/startPreview';

const POLL_INTERVAL_MS = 2000;

async function callDevRoute<Result>(apiUrl: string, path: string, body?: object): Promise<Result> {
  const init = body && {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  };
  return (await fetch(`${apiUrl}/dev/${path}`, init)).json();
}

/** Null while the development server does not answer. */
function usePolledRoute<Result>(apiUrl: string, path: string): Result | null {
  const [result, setResult] = useState<Result | null>(null);
  useEffect(() => {
    function pollRoute(): void {
      callDevRoute<Result>(apiUrl, path).then(setResult, () => setResult(null));
    }
    pollRoute();
    const interval = setInterval(pollRoute, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [apiUrl, path]);
  return result;
}

export function ServerPanel({
  preview: { phone, services, runtime },
}: {
  preview: Preview;
}): ReactElement {
  const { apiUrl } = services;
  const logins = usePolledRoute<Schemas['User'][]>(apiUrl, 'logins');
  const lastCode = usePolledRoute<{ lastCode: string | null }>(apiUrl, 'messages')?.lastCode;
  const [time, setTime] = useState('');

  async function signIn(email: string): Promise<void> {
    await runtime.session.signOut();
    await runtime.session.signIn(await callDevRoute(apiUrl, 'sessions', { email }));
  }

  async function setClocks(instant: Date): Promise<void> {
    await callDevRoute(apiUrl, 'clock', { time: instant.toISOString() });
    phone.setSwitch('app', 'background');
    phone.setTime(instant.toISOString());
    phone.setSwitch('app', 'foreground');
  }

  return (
    <>
      <h2>Sign-in</h2>
      <label>
        Last one-time code <output>{lastCode ?? 'none'}</output>
      </label>
      <label>
        Test login
        <select value="" onChange={(event) => void signIn(event.target.value)}>
          <option value="">{logins ? 'Choose' : 'Server unreachable'}</option>
          {logins?.map(({ id, email }) => (
            <option key={id}>{email}</option>
          ))}
        </select>
      </label>
      <h2>Clock of phone and server: {phone.clock.now().toLocaleString()}</h2>
      <input
        type="datetime-local"
        aria-label="Time"
        value={time}
        onChange={(event) => setTime(event.target.value)}
      />{' '}
      <button disabled={!time} onClick={() => void setClocks(new Date(time))}>
        Set
      </button>{' '}
      <button onClick={() => void setClocks(new Date())}>Reset</button>
    </>
  );
}
