import { useMutation } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '@/lib/describeError';
import { useRuntime } from '@/providers/RuntimeProvider';

export interface Action<Input = void> {
  /** Ignored while the previous run is pending, so a double tap runs once. */
  run(input: Input): void;
  reset(): void;
  isPending: boolean;
  error: unknown;
  errorMessage: string | undefined;
}

/** Returns a stable function that explains an error in a snackbar. */
export function useShowError(): (error: unknown) => void {
  const { services, i18n } = useRuntime();
  return useCallback(
    (error) => services.system.showSnackbar({ text: describeError(i18n.t, error) }),
    [services, i18n],
  );
}

/**
 * Wraps what a button does. A failure is always shown: in a snackbar, or with `errorDisplay: 'inline'`
 * by the caller, which renders `errorMessage`.
 */
export function useAction<Input = void>(
  performAction: (input: Input) => Promise<unknown>,
  { errorDisplay = 'snackbar' }: { errorDisplay?: 'snackbar' | 'inline' } = {},
): Action<Input> {
  const { t } = useTranslation();
  const showError = useShowError();
  const isRunning = useRef(false);
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: (input: Input) => performAction(input),
    onError: errorDisplay === 'snackbar' ? showError : undefined,
    onSettled: () => {
      isRunning.current = false;
    },
  });

  return {
    run(input) {
      if (!isRunning.current) {
        isRunning.current = true;
        mutate(input);
      }
    },
    reset,
    isPending,
    error,
    errorMessage: error ? describeError(t, error) : undefined,
  };
}
