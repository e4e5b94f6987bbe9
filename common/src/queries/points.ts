import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type {
  ListPointsEntriesResponse,
  ListRedemptionsResponse,
  ListRewardsResponse,
  PointsSummary,
  Reward,
} from '../api/generated';
import {
  checkInMutation,
  getPointsOptions,
  getRewardOptions,
  listPointsEntriesInfiniteOptions,
  listRedemptionsInfiniteOptions,
  listRewardsInfiniteOptions,
  redeemRewardMutation,
} from '../api/generated/@tanstack/react-query.gen';
import { cursorPagination, type ApiMutation, type PagedQuery } from '../api/queryClient';

export function usePoints(): UseQueryResult<PointsSummary> {
  return useQuery(getPointsOptions());
}

export function usePointsEntries(): PagedQuery<ListPointsEntriesResponse> {
  return useInfiniteQuery({ ...listPointsEntriesInfiniteOptions(), ...cursorPagination });
}

export function useCheckIn(): ApiMutation<typeof checkInMutation> {
  return useMutation({ ...checkInMutation(), meta: { invalidates: ['points'] } });
}

export function useRewards(): PagedQuery<ListRewardsResponse> {
  return useInfiniteQuery({ ...listRewardsInfiniteOptions(), ...cursorPagination });
}

export function useReward(rewardId: string): UseQueryResult<Reward> {
  return useQuery(getRewardOptions({ path: { rewardId } }));
}

export function useRedeemReward(): ApiMutation<typeof redeemRewardMutation> {
  return useMutation({
    ...redeemRewardMutation(),
    meta: { invalidates: ['points', 'rewards', 'threads'] },
  });
}

export function useRedemptions(): PagedQuery<ListRedemptionsResponse> {
  return useInfiniteQuery({ ...listRedemptionsInfiniteOptions(), ...cursorPagination });
}
