import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { getImportTemplate, type ImportKind, type Language } from '../api/generated';
import {
  previewImportMutation,
  runImportMutation,
  uploadLessonMediaMutation,
} from '../api/generated/@tanstack/react-query.gen';
import type { ApiMutation } from '../api/queryClient';
import { OPERATOR_FORM_META } from './operatorMeta';

const TRANSFER_OPTIONS = { timeout: 30 * 60_000 };

export function usePreviewImport(): ApiMutation<typeof previewImportMutation> {
  return useMutation({
    ...previewImportMutation(TRANSFER_OPTIONS),
    meta: { hasInlineError: true },
  });
}

export function useRunImport(): ApiMutation<typeof runImportMutation> {
  return useMutation({ ...runImportMutation(TRANSFER_OPTIONS), meta: OPERATOR_FORM_META });
}

export function useUploadLessonMedia(): ApiMutation<typeof uploadLessonMediaMutation> {
  return useMutation({ ...uploadLessonMediaMutation(TRANSFER_OPTIONS), meta: OPERATOR_FORM_META });
}

export function useImportTemplate(kind: ImportKind): UseMutationResult<Blob, Error, Language> {
  return useMutation({
    // Reading the response as text would drop the byte order mark that Excel needs.
    mutationFn: async (language: Language) =>
      (await getImportTemplate({ path: { kind }, query: { language }, responseType: 'blob' })).data,
  });
}
