import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useStore } from 'zustand';

import { IsConcealedContext, useLockState } from '@/hooks/privacy/useLock';
import { useShowError } from '@/hooks/useAction';
import { RuntimeProvider, useRuntime } from '@/providers/RuntimeProvider';
import { createStylesHook } from '@/providers/ThemeProvider';
import type { SnackbarMessage } from '@/services/Services';
import type { Runtime } from '@/stores/runtime';

import { LockScreen } from './LockScreen';

/** A snackbar is drawn above the lock, so those of hidden screens are dropped. */
function suppressLockedSnackbars(runtime: Runtime): Runtime {
  const { services, lock } = runtime;
  function showSnackbar(message: SnackbarMessage): void {
    if (!lock.getState().isLocked) {
      services.system.showSnackbar(message);
    }
  }
  return { ...runtime, services: { ...services, system: { ...services.system, showSnackbar } } };
}

/** Shows the lock screen over `children`, which stay mounted so that a form keeps its input. */
export function LockGate({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const runtime = useRuntime();
  const { services, connection } = runtime;
  const { hasPin, isLocked } = useLockState();
  const showError = useShowError();
  const contentRuntime = useMemo(() => suppressLockedSnackbars(runtime), [runtime]);
  // The first frame after a return is drawn before the timeout is checked, so it has to be blank.
  const isCovered = useStore(connection, (state) => hasPin && !state.isForeground);
  const isConcealed = isLocked || isCovered;

  useEffect(() => {
    services.hideFromAppSwitcher().catch(showError);
  }, [services, showError]);

  useEffect(() => {
    if (isLocked) {
      Keyboard.dismiss();
      services.system.dismissSnackbar();
      services.speech.stop().catch(showError);
    }
  }, [isLocked, services, showError]);

  return (
    <View style={styles.fill}>
      <View
        collapsable={false}
        aria-hidden={isLocked}
        style={[styles.fill, isLocked && styles.hidden]}
      >
        <RuntimeProvider runtime={contentRuntime}>
          <IsConcealedContext value={isConcealed}>{children}</IsConcealedContext>
        </RuntimeProvider>
      </View>
      {isConcealed && <View style={styles.cover}>{isLocked && <LockScreen />}</View>}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  fill: { flex: 1 },
  // With `display: 'none'`, iOS would destroy the native views, navigation stacks included.
  hidden: { opacity: 0, pointerEvents: 'none' },
  cover: { position: 'absolute', inset: 0, backgroundColor: colors.background },
}));
