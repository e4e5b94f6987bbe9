import { useDraft } from '@/hooks/useDraft';

export function useThreadDraft(threadId: string): ReturnType<typeof useDraft<string>> {
  return useDraft<string>(`thread:${threadId}`);
}
