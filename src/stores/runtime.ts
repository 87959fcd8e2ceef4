import type { QueryClient } from '@tanstack/react-query';
import type { i18n } from 'i18next';

import { createApiClient, type ApiClient, type ApiClientOptions } from '@/lib/api/client';
import { createI18n } from '@/lib/i18n';
import { createPinStorage, type PinStorage } from '@/lib/privacy/pinStorage';
import type { Services } from '@/services/Services';

import { createQueryClient } from './account';
import { createConnectionStore, type ConnectionStore } from './connectionStore';
import { createDeviceStore, type DeviceStore } from './deviceStore';
import { createDeletionStore, type DeletionStore } from './privacy/deletionStore';
import { createLockStore, type LockStore } from './privacy/lockStore';
import { createSessionStore, type SessionStore } from './sessionStore';

/** The services and stores that live as long as the process. */
export interface Runtime {
  services: Services;
  device: DeviceStore;
  connection: ConnectionStore;
  session: SessionStore;
  pins: PinStorage;
  lock: LockStore;
  deletions: DeletionStore;
  i18n: i18n;
  /** A client without a token, for public routes. */
  publicApi: ApiClient;
  /** Serves the screens outside an account. Each account has its own. */
  queryClient: QueryClient;
  /** Resolves when the stored session has been restored. */
  ready: Promise<void>;
}

export function createRuntime(services: Services): Runtime {
  const device = createDeviceStore(services);
  const connection = createConnectionStore(services);
  const apiOptions: ApiClientOptions = {
    apiUrl: services.apiUrl,
    fetch: services.fetch,
    onReachabilityChange: (isServerReachable) => connection.setState({ isServerReachable }),
  };
  const pins = createPinStorage(services);
  const lock = createLockStore(services, pins);
  const deletions = createDeletionStore(services.secrets, connection, apiOptions);
  const session = createSessionStore({
    services,
    device,
    connection,
    apiOptions,
    pins,
    lock,
    deletions,
  });

  const translator = createI18n(device.getState().language);
  device.subscribe(({ language }, previous) => {
    if (language !== previous.language) {
      void translator.changeLanguage(language);
    }
  });

  return {
    services,
    device,
    connection,
    session,
    pins,
    lock,
    deletions,
    i18n: translator,
    publicApi: createApiClient(apiOptions),
    queryClient: createQueryClient(),
    ready: session.restoreSession(),
  };
}
