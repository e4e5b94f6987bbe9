import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { exportMyData, type ExportMyDataResponse } from '../api/generated';
import { deleteMeMutation } from '../api/generated/@tanstack/react-query.gen';
import type { ApiMutation } from '../api/queryClient';

/** A mutation, so that the export runs only on request and is never cached. */
export function useExportMyData(): UseMutationResult<ExportMyDataResponse, Error, void> {
  return useMutation({ mutationFn: async () => (await exportMyData()).data, gcTime: 0 });
}

export function useDeleteMe(): ApiMutation<typeof deleteMeMutation> {
  return useMutation(deleteMeMutation());
}
