import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import type { Company, User } from '../api/generated';
import {
  createCompanyMutation,
  getMeOptions,
  getMeQueryKey,
  getMyCompanyOptions,
  requestCodeMutation,
  signOutMutation,
  updateCompanyMutation,
  updateMeMutation,
  verifyCodeMutation,
} from '../api/generated/@tanstack/react-query.gen';
import type { ApiMutation } from '../api/queryClient';

export function useRequestCode(): ApiMutation<typeof requestCodeMutation> {
  return useMutation({ ...requestCodeMutation(), meta: { hasInlineError: true } });
}

export function useVerifyCode(): ApiMutation<typeof verifyCodeMutation> {
  return useMutation({ ...verifyCodeMutation(), meta: { hasInlineError: true } });
}

export function useRevokeSession(): ApiMutation<typeof signOutMutation> {
  return useMutation({ ...signOutMutation(), meta: { hasInlineError: true } });
}

export function useMe(): UseQueryResult<User> {
  return useQuery(getMeOptions());
}

export function useUpdateMe(): ApiMutation<typeof updateMeMutation> {
  const queryClient = useQueryClient();
  return useMutation({
    ...updateMeMutation(),
    onSuccess: async (user, { body }) => {
      await queryClient.cancelQueries({ queryKey: getMeQueryKey() });
      queryClient.setQueryData(getMeQueryKey(), user);
      // The server writes questions, advice and other texts in the account's language.
      if (body.language) void queryClient.invalidateQueries();
    },
  });
}

export function useMyCompany(): UseQueryResult<Company> {
  return useQuery(getMyCompanyOptions());
}

export function useCreateCompany(): ApiMutation<typeof createCompanyMutation> {
  return useMutation({
    ...createCompanyMutation(),
    meta: { invalidates: ['account', 'company'], hasInlineError: true },
  });
}

export function useUpdateCompany(): ApiMutation<typeof updateCompanyMutation> {
  return useMutation({ ...updateCompanyMutation(), meta: { invalidates: ['company'] } });
}
