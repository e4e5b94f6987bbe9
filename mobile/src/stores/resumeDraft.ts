import type { ResumeSections } from '@spotlit/common/api';

import { createUserStore } from './createUserStore';

interface ResumeDraftState {
  /** The edits that the server has not acknowledged, and the version that they started from. */
  draft: { sections: ResumeSections; baseVersion: number } | null;
  /** The server's version, if it refused the draft because another device saved first. */
  conflictingVersion: number | null;
}

export const useResumeDraft = createUserStore<ResumeDraftState>('resumeDraft', {
  draft: null,
  conflictingVersion: null,
});

export function keepResumeDraft(): void {
  useResumeDraft.setState(({ draft, conflictingVersion }) => ({
    draft: draft && { ...draft, baseVersion: conflictingVersion ?? draft.baseVersion },
    conflictingVersion: null,
  }));
}

export function discardResumeDraft(): void {
  useResumeDraft.setState({ draft: null, conflictingVersion: null });
}
