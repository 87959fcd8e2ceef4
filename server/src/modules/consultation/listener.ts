import pg from 'pg';

import type { Dependencies } from '../../dependencies.ts';
import { SECOND_MS } from '../../shared/time.ts';
import {
  NOTIFICATION_CHANNELS,
  parseNotification,
  type RoomNotification,
} from './notifications.ts';

export const LISTENER_APPLICATION_NAME = 'karite-room-listener';
const HEALTH_CHECK_INTERVAL_MS = SECOND_MS;
const QUERY_TIMEOUT_MS = 10 * SECOND_MS;

interface ListenerHandlers {
  onNotification(notification: RoomNotification): void;
  /** Notifications sent while the listener was disconnected are lost. */
  onReconnect(): void;
}

/** Receives room notifications on a connection of its own, and replaces that connection if it fails. */
export async function startListener(
  { config, logger }: Dependencies,
  { onNotification, onReconnect }: ListenerHandlers,
): Promise<{ stop(): Promise<void> }> {
  function handleNotification({ channel, payload = '' }: pg.Notification): void {
    try {
      onNotification(parseNotification(channel, payload));
    } catch (error) {
      logger.error({ error }, 'room notification is invalid');
    }
  }

  async function connectClient(): Promise<pg.Client> {
    const newClient = new pg.Client({
      connectionString: config.DATABASE_URL,
      application_name: LISTENER_APPLICATION_NAME,
      connectionTimeoutMillis: QUERY_TIMEOUT_MS,
      query_timeout: QUERY_TIMEOUT_MS,
    });
    newClient.on('error', (error) => logger.warn({ error }, 'room listener connection lost'));
    newClient.on('notification', handleNotification);
    try {
      await newClient.connect();
      await newClient.query(NOTIFICATION_CHANNELS.map((name) => `listen ${name};`).join(''));
      return newClient;
    } catch (error) {
      await newClient.end();
      throw error;
    }
  }

  let client = await connectClient();

  // A query also detects a connection that a firewall dropped without closing it.
  async function ensureConnection(): Promise<void> {
    try {
      await client.query('select 1');
    } catch {
      await client.end();
      client = await connectClient();
      onReconnect();
    }
  }

  let runningCheck: Promise<void> | undefined;
  const interval = setInterval(() => {
    runningCheck ??= ensureConnection()
      .catch((error: unknown) => logger.warn({ error }, 'room listener could not reconnect'))
      .finally(() => (runningCheck = undefined));
  }, HEALTH_CHECK_INTERVAL_MS);

  return {
    async stop() {
      clearInterval(interval);
      await runningCheck;
      await client.end();
    },
  };
}
