import { CARD_SHARE_DURATION_MINUTES } from '@shared/cardSummary';
import { addMilliseconds, MINUTE_MS } from '@shared/time';

import { buildHealthCard } from './cardFactories';
import { createTestApp } from './renderApp';

function addShareRoutes({ server, phone }, accesses) {
  const sharing = { sharedUntil: null, accesses };
  server.setHandler('get', '/me/card-share', () => sharing);
  server.setHandler('put', '/me/card-share', () => {
    const expiresAt = addMilliseconds(phone.clock.now(), CARD_SHARE_DURATION_MINUTES * MINUTE_MS);
    return Object.assign(sharing, { sharedUntil: expiresAt.toISOString() });
  });
  server.setHandler('delete', '/me/card-share', () =>
    Object.assign(sharing, { sharedUntil: null }),
  );
}

/** `records` maps a record type to one record, and `switches` a phone switch to its value. */
export async function renderCard({
  records = { healthCard: buildHealthCard() },
  switches = {},
  accesses = [],
} = {}) {
  const app = createTestApp();
  addShareRoutes(app, accesses);
  await app.signIn();
  for (const [type, data] of Object.entries(records)) {
    await app.saveRecord(type, data);
  }
  await app.syncNow();
  for (const [name, value] of Object.entries(switches)) {
    await app.setSwitch(name, value);
  }
  await app.renderRoute('/card');
  return app;
}
