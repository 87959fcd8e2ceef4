import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import type { Services } from '@/services/Services';
import type { Runtime } from '@/stores/runtime';

import { ThemeProvider } from './ThemeProvider';

const RuntimeContext = createContext<Runtime | null>(null);

interface RuntimeProviderProps {
  runtime: Runtime;
  children: ReactNode;
}

export function RuntimeProvider({ runtime, children }: RuntimeProviderProps): ReactElement {
  return (
    <RuntimeContext value={runtime}>
      <I18nextProvider i18n={runtime.i18n}>
        <QueryClientProvider client={runtime.queryClient}>
          <ThemeProvider session={runtime.session}>{children}</ThemeProvider>
        </QueryClientProvider>
      </I18nextProvider>
    </RuntimeContext>
  );
}

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) {
    throw new Error('useRuntime was called outside RuntimeProvider');
  }
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}
