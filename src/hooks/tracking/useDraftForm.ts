import { useState } from 'react';

import { useAction, type Action } from '@/hooks/useAction';

interface DraftFormOptions<Draft> {
  createDraft(): Draft;
  /** Returns the message to show beside the invalid field, or null. */
  validateDraft?(draft: Draft): string | null;
  saveDraft(draft: Draft): Promise<unknown>;
}

export interface FormState {
  errorMessage: string | undefined;
  hasChanges: boolean;
  isFinished: boolean;
  submitDraft(): void;
  /** Runs a last write, such as a deletion, and finishes the form when it succeeds. */
  completion: Action<() => Promise<unknown>>;
}

export interface DraftForm<Draft> extends FormState {
  draft: Draft;
  updateDraft(patch: Partial<Draft>): void;
}

/** The draft survives a validation error and a failed write. */
export function useDraftForm<Draft>({
  createDraft,
  validateDraft,
  saveDraft,
}: DraftFormOptions<Draft>): DraftForm<Draft> {
  const [initialDraft] = useState(createDraft);
  const [draft, setDraft] = useState(initialDraft);
  const [hasFailedValidation, setHasFailedValidation] = useState(false);
  const [isFinished, setIsFinished] = useState(false);
  const completion = useAction(async (writeRecords: () => Promise<unknown>) => {
    // Once stored, a draft can fail validation against its own record.
    setHasFailedValidation(false);
    await writeRecords();
    setIsFinished(true);
  });
  const errorMessage = validateDraft?.(draft) ?? undefined;

  return {
    draft,
    errorMessage: hasFailedValidation ? errorMessage : undefined,
    hasChanges: draft !== initialDraft,
    isFinished,
    completion,
    updateDraft: (patch) => setDraft((previous) => ({ ...previous, ...patch })),
    submitDraft() {
      if (errorMessage) {
        setHasFailedValidation(true);
      } else {
        completion.run(() => saveDraft(draft));
      }
    },
  };
}
