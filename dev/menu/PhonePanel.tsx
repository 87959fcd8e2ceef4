import type { ReactElement } from 'react';

import type { Preview } from '../preview/startPreview';

const VISIBLE_EVENT_COUNT = 8;

function reinstallApp(): void {
  localStorage.clear();
  window.location.assign('/');
}

export function PhonePanel({ preview: { phone, services } }: { preview: Preview }): ReactElement {
  return (
    <>
      <h2>Phone</h2>
      {phone.listSwitches().map(({ name, options, value }) => (
        <label key={name}>
          {name}
          <select value={value} onChange={(event) => phone.setSwitch(name, event.target.value)}>
            {options.map((option) => (
              <option key={option}>{option}</option>
            ))}
          </select>
        </label>
      ))}
      <button onClick={reinstallApp}>Reinstall the app</button>
      <h2>Scheduled notifications</h2>
      <ul>
        {services.push.listPending().map(({ id, fireAt, repeatsDaily }) => (
          <li key={id}>
            {fireAt.toLocaleString()} {repeatsDaily && '(daily)'}
            <button onClick={() => services.push.deliverNotification(id)}>Deliver now</button>
          </li>
        ))}
      </ul>
      <button onClick={() => services.push.tapNotification('reminder')}>Tap a notification</button>
      <h2>Delivered notifications and other events</h2>
      <ul>
        {phone.events.slice(-VISIBLE_EVENT_COUNT).map(({ type, detail }, index) => (
          <li key={index}>{`${type}: ${JSON.stringify(detail)}`.slice(0, 200)}</li>
        ))}
      </ul>
    </>
  );
}
