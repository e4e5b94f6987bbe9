import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { isApiError } from '../api/errors';
import type { ListOrdersResponse, Order, PriceList } from '../api/generated';
import {
  cancelOrderMutation,
  getOrderOptions,
  getPricesOptions,
  listOrdersInfiniteOptions,
  placeBackgroundCheckMutation,
  placeOutsourcingMutation,
  placeQuotaOrderMutation,
  repeatOrderMutation,
  startPaymentMutation,
} from '../api/generated/@tanstack/react-query.gen';
import {
  cursorPagination,
  invalidateTopics,
  type ApiMutation,
  type PagedQuery,
} from '../api/queryClient';

export function usePrices(): UseQueryResult<PriceList> {
  return useQuery(getPricesOptions());
}

export function useOrders(): PagedQuery<ListOrdersResponse> {
  return useInfiniteQuery({ ...listOrdersInfiniteOptions(), ...cursorPagination });
}

/** An unpaid order is refetched one second after its time to pay ends. */
export function useOrder(orderId: string): UseQueryResult<Order> {
  return useQuery({
    ...getOrderOptions({ path: { orderId } }),
    refetchInterval: ({ state: { data } }) =>
      data?.status === 'pending_payment' && (data.remainingPaymentSec + 1) * 1000,
  });
}

/** Refetches the orders after a placement, and the prices if the server says that they changed. */
function usePlacementCallbacks() {
  const queryClient = useQueryClient();
  return {
    onSettled: (_order: unknown, error: unknown) => {
      if (!error || isApiError(error, 'price_changed'))
        void invalidateTopics(queryClient, ['orders', 'consents']);
    },
  };
}

export function usePlaceQuotaOrder(): ApiMutation<typeof placeQuotaOrderMutation> {
  return useMutation({ ...placeQuotaOrderMutation(), ...usePlacementCallbacks() });
}

export function usePlaceBackgroundCheck(): ApiMutation<typeof placeBackgroundCheckMutation> {
  return useMutation({
    ...placeBackgroundCheckMutation(),
    ...usePlacementCallbacks(),
    meta: { hasInlineError: true },
  });
}

export function usePlaceOutsourcing(): ApiMutation<typeof placeOutsourcingMutation> {
  return useMutation({ ...placeOutsourcingMutation(), ...usePlacementCallbacks() });
}

export function useRepeatOrder(): ApiMutation<typeof repeatOrderMutation> {
  return useMutation({
    ...repeatOrderMutation(),
    meta: { invalidates: ['orders'], hasInlineError: true },
  });
}

export function useCancelOrder(): ApiMutation<typeof cancelOrderMutation> {
  return useMutation({ ...cancelOrderMutation(), meta: { invalidates: ['orders'] } });
}

export function useStartPayment(): ApiMutation<typeof startPaymentMutation> {
  return useMutation({ ...startPaymentMutation(), meta: { invalidates: ['orders'] } });
}
