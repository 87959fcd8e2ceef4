import { takeLatestItems } from '@/lib/consultation/transcript';

import type { StoredValue, ValueStore } from '../valueStore';

/** Several times the length that can be sent, so that a pasted text can still be shortened. */
const MAX_DRAFT_LENGTH = 10_000;
const MAX_TOTAL_LENGTH = 70_000;

export type DraftKey = `${'message' | 'note'}/${string}`;

const DRAFTS: StoredValue<{ key: DraftKey; text: string }[]> = {
  key: 'roomDrafts',
  initialValue: [],
};

export function findDraft(values: ValueStore, key: DraftKey): string | undefined {
  return values.getValue(DRAFTS).find((draft) => draft.key === key)?.text;
}

/** An undefined `text` deletes the draft. */
export function saveDraft(
  values: ValueStore,
  key: DraftKey,
  text: string | undefined,
): Promise<void> {
  return values.updateValue(DRAFTS, (drafts) => {
    if (findDraft(values, key) === text) {
      return drafts;
    }
    const otherDrafts = drafts.filter((draft) => draft.key !== key);
    if (text === undefined) {
      return otherDrafts;
    }
    const draft = { key, text: text.slice(0, MAX_DRAFT_LENGTH) };
    return takeLatestItems([...otherDrafts, draft], MAX_TOTAL_LENGTH);
  });
}
