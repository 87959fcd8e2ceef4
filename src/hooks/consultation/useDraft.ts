import { useEffect, useEffectEvent, useState, type Dispatch, type SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { describeError } from '@/lib/describeError';
import { useAccount } from '@/providers/AccountProvider';
import { useServices } from '@/providers/RuntimeProvider';
import { findDraft, saveDraft, type DraftKey } from '@/stores/consultation/drafts';

const AUTOSAVE_DELAY_MS = 500;

interface Draft {
  text: string;
  setText: Dispatch<SetStateAction<string>>;
  /** True when `text` differs from the initial text and is on disk. */
  isSaved: boolean;
  /** Why the last save failed. */
  errorMessage: string | undefined;
}

export function useSavedDraft(key: DraftKey): string | undefined {
  const { values } = useAccount();
  return useStore(values, () => findDraft(values, key));
}

/** A text that is saved on the device after a pause in typing, in the background and on unmount. */
export function useDraft(key: DraftKey, initialText = ''): Draft {
  const { values } = useAccount();
  const { lifecycle } = useServices();
  const { t } = useTranslation();
  const [errorMessage, setErrorMessage] = useState<string>();
  const savedText = useSavedDraft(key);
  const [text, setText] = useState(savedText ?? initialText);
  const isEdited = text !== initialText;

  const saveText = useEffectEvent(() => {
    saveDraft(values, key, isEdited ? text : undefined).then(
      () => setErrorMessage(undefined),
      (error: unknown) => setErrorMessage(describeError(t, error)),
    );
  });

  useEffect(() => {
    // A sent text is deleted without delay, so that a restart does not offer it again.
    const timeout = setTimeout(() => saveText(), isEdited ? AUTOSAVE_DELAY_MS : 0);
    return () => clearTimeout(timeout);
  }, [text, isEdited]);

  useEffect(() => {
    const unsubscribe = lifecycle.subscribe(() => saveText());
    return () => {
      unsubscribe();
      saveText();
    };
  }, [lifecycle]);

  return { text, setText, isSaved: savedText === text, errorMessage };
}
