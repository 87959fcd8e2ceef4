import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';

import type { Dependencies } from './dependencies.ts';
import { SERVER_MODULES } from './modules/index.ts';

/** Requests still running after this long have already timed out in the app. */
const SHUTDOWN_TIMEOUT_MS = 10_000;

export interface RunningServer {
  port: number;
  /** Stops accepting connections and resolves when running requests have finished. */
  stop(): Promise<void>;
}

export function getListeningPort(server: Pick<Server, 'address'>): number {
  const address = server.address();
  if (address === null || typeof address === 'string') {
    throw new Error(`server address is ${address}, expected a TCP address`);
  }
  return address.port;
}

export async function startServer(
  dependencies: Dependencies,
  app: RequestListener,
): Promise<RunningServer> {
  const httpServer = createServer(app);
  const attachments = await Promise.all(
    SERVER_MODULES.map((module) => module.attach?.(httpServer, dependencies)),
  );
  httpServer.listen(dependencies.config.PORT, dependencies.config.HOST);
  await once(httpServer, 'listening');

  return {
    port: getListeningPort(httpServer),
    async stop() {
      const closed = once(httpServer.close(), 'close');
      const timeout = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await Promise.all(attachments.map((attachment) => attachment?.stop()));
      await closed;
      clearTimeout(timeout);
    },
  };
}
