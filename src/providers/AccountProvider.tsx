import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Account } from '@/stores/account';
import { getActiveAccount } from '@/stores/sessionStore';

import { useRuntime } from './RuntimeProvider';

const AccountContext = createContext<Account | null>(null);

/** Renders its children only while an account is open, and remounts them for another account. */
export function AccountProvider({ children }: { children: ReactNode }): ReactElement | null {
  const account = useStore(useRuntime().session, getActiveAccount);
  if (!account) {
    return null;
  }
  return (
    <AccountContext key={account.id} value={account}>
      <QueryClientProvider client={account.queryClient}>
        <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
      </QueryClientProvider>
    </AccountContext>
  );
}

/** Null on screens outside AccountProvider. */
export function useOptionalAccount(): Account | null {
  return use(AccountContext);
}

export function useAccount(): Account {
  const account = useOptionalAccount();
  if (!account) {
    throw new Error('useAccount was called outside AccountProvider');
  }
  return account;
}
