import type { ResumeSections } from '@spotlit/common/api';
import { useIsOnline } from '@spotlit/common/hooks/useIsOnline';
import { useResume } from '@spotlit/common/queries/resumes';

import { useResumeDraft } from '@/stores/resumeDraft';

export type ChangeSections = (changes: Partial<ResumeSections>) => void;

interface ResumeEditor {
  /** For QueryState. Its data is the draft if there is one, and otherwise the saved resume. */
  query: {
    data: ResumeSections | undefined;
    error: unknown;
    isPaused: boolean;
    refetch: () => unknown;
  };
  saveStatus: 'new' | 'saved' | 'saving' | 'local';
  hasConflict: boolean;
  changeSections: ChangeSections;
}

export function useResumeEditor(): ResumeEditor {
  const { data: saved, error, isPaused, refetch } = useResume();
  const { draft, conflictingVersion } = useResumeDraft();
  const isOnline = useIsOnline();
  const hasConflict = conflictingVersion !== null;

  function getSaveStatus(): ResumeEditor['saveStatus'] {
    if (draft) return isOnline && !hasConflict ? 'saving' : 'local';
    return saved?.version ? 'saved' : 'new';
  }

  function changeSections(changes: Partial<ResumeSections>): void {
    const current =
      useResumeDraft.getState().draft ??
      (saved && { sections: saved.sections, baseVersion: saved.version });
    if (!current) return;
    useResumeDraft.setState({
      draft: { ...current, sections: { ...current.sections, ...changes } },
    });
  }

  return {
    query: { data: draft?.sections ?? saved?.sections, error, isPaused, refetch },
    saveStatus: getSaveStatus(),
    hasConflict,
    changeSections,
  };
}
