import { useCallback, useRef } from 'react';

import { useShowError } from './useAction';

/** For a task that repeats without user input: of consecutive failures, only the first shows. */
export function useFailureReport(): (task: Promise<unknown>) => void {
  const showError = useShowError();
  const hasLastTaskFailed = useRef(false);
  return useCallback(
    (task) =>
      void task.then(
        () => {
          hasLastTaskFailed.current = false;
        },
        (error: unknown) => {
          if (!hasLastTaskFailed.current) {
            showError(error);
          }
          hasLastTaskFailed.current = true;
        },
      ),
    [showError],
  );
}
