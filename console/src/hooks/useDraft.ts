import { create } from 'zustand';

import { useCurrentUser } from '@/session';

const useDraftStore = create<Record<string, unknown>>(() => ({}));

/** State that outlives its component, per user, until the page is reloaded. */
export function useDraft<Draft>(name: string): [Draft | undefined, (draft?: Draft) => void] {
  const key = `${useCurrentUser().id}:${name}`;
  const draft = useDraftStore((drafts) => drafts[key]) as Draft | undefined;
  return [draft, (newDraft) => useDraftStore.setState({ [key]: newDraft })];
}
