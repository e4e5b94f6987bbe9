import { useCallback } from 'react';

import { createUserStore } from '@/stores/createUserStore';

const useDraftStore = createUserStore<Record<string, unknown>>('drafts', {});

interface Draft<Value> {
  /** Undefined when nothing is saved under the key. */
  draft: Value | undefined;
  saveDraft: (value: Value) => void;
  clearDraft: () => void;
}

/** Unsubmitted input, stored on the device for the signed-in user. Value must be JSON. */
export function useDraft<Value>(key: string): Draft<Value> {
  const draft = useDraftStore((drafts) => drafts[key] as Value | undefined);
  const saveDraft = useCallback((value: Value) => useDraftStore.setState({ [key]: value }), [key]);
  const clearDraft = useCallback(() => useDraftStore.setState({ [key]: undefined }), [key]);
  return { draft, saveDraft, clearDraft };
}
