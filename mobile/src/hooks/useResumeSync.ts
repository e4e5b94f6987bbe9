import { isApiError } from '@spotlit/common/api/errors';
import { useIsOnline } from '@spotlit/common/hooks/useIsOnline';
import { useSaveResume } from '@spotlit/common/queries/resumes';
import { useEffect } from 'react';

import { useResumeDraft } from '@/stores/resumeDraft';

const SAVE_DELAY_MS = 800;
const RETRY_DELAY_MS = 15_000;

/** Saves the resume draft whenever there is one and the phone is online, on any screen. */
export function useResumeSync(): void {
  const { draft, conflictingVersion } = useResumeDraft();
  const isOnline = useIsOnline();
  const { mutate, isPending, isError, variables } = useSaveResume();
  const delayMs = isError && variables.body === draft ? RETRY_DELAY_MS : SAVE_DELAY_MS;

  useEffect(() => {
    if (!draft || conflictingVersion !== null || !isOnline || isPending) return;
    // These callbacks do not run after sign-out unmounts the hook.
    const saveDraft = () =>
      mutate(
        { body: draft },
        {
          onSuccess: ({ version }) =>
            useResumeDraft.setState(({ draft: latest }) => ({
              draft: latest && latest !== draft ? { ...latest, baseVersion: version } : null,
            })),
          onError: (error) => {
            if (!isApiError(error, 'resume_version_conflict')) return;
            useResumeDraft.setState({ conflictingVersion: Number(error.details?.version) });
          },
        },
      );
    const timer = setTimeout(saveDraft, delayMs);
    return () => clearTimeout(timer);
  }, [draft, conflictingVersion, isOnline, isPending, delayMs, mutate]);
}
