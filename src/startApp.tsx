import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { RuntimeProvider } from '@/providers/RuntimeProvider';
import type { Services } from '@/services/Services';
import { registerBackgroundRefresh } from '@/stores/learn/backgroundRefresh';
import { createRuntime, type Runtime } from '@/stores/runtime';

const routeContext = require.context('./app');

export function startApp(services: Services): Runtime {
  const runtime = createRuntime(services);

  function App(): ReactElement {
    return (
      <RuntimeProvider runtime={runtime}>
        <ExpoRoot context={routeContext} />
      </RuntimeProvider>
    );
  }

  registerBackgroundRefresh(runtime);
  registerRootComponent(App);
  return runtime;
}
