import { z } from 'zod';
import { createPageSchema, PageQuery } from '../../http/pagination.ts';
import { readBody } from '../../http/request-body.ts';
import { api, type Route } from '../../http/route.ts';
import { startPayment } from './charges.ts';
import { receivePaymentNotification, verifyPaymentNotification } from './payments.ts';
import { getPriceList, setPrice } from './prices.ts';
import { listRefunds, markRefunded } from './refunds.ts';
import { AmountFen, OrderParams, PaymentReceipt, PriceCode, PriceList, Refund } from './schemas.ts';

const MAX_NOTIFICATION_BYTES = 64 * 1024;

/** Times the largest headcount, it stays within `AmountFen`. */
const MAX_PRICE_FEN = 10_000_000;

export const paymentRoutes: Route[] = [
  api.get(
    '/prices',
    {
      operationId: 'getPrices',
      access: 'authenticated',
      topics: ['orders', 'operations'],
      response: PriceList,
    },
    ({ dependencies }) => getPriceList(dependencies),
  ),
  api.post(
    '/orders/:orderId/charge',
    {
      operationId: 'startPayment',
      access: 'companyAdmin',
      params: OrderParams,
      response: z.object({ paymentUrl: z.string() }),
    },
    ({ dependencies, user, params }) => startPayment(dependencies, user.companyId, params.orderId),
  ),
  api.post(
    '/payments/notify',
    {
      operationId: 'notifyPayment',
      summary: 'For the payment service. The body is signed; see docs/payments.md.',
      access: 'public',
      requestContentType: 'application/json',
      response: PaymentReceipt,
    },
    async ({ dependencies, request }) => {
      const body = await readBody(request, MAX_NOTIFICATION_BYTES);
      const notification = verifyPaymentNotification(
        dependencies.settings.paymentSecret,
        request.headers,
        body,
      );
      return receivePaymentNotification(dependencies, notification);
    },
  ),
  api.put(
    '/operator/prices/:priceCode',
    {
      operationId: 'setPrice',
      access: 'operator',
      params: z.object({ priceCode: PriceCode }),
      body: z.object({ amountFen: AmountFen.max(MAX_PRICE_FEN) }),
    },
    ({ dependencies, user, params, body }) =>
      setPrice(dependencies, user.id, params.priceCode, body.amountFen),
  ),
  api.get(
    '/operator/refunds',
    {
      operationId: 'listRefunds',
      access: 'operator',
      topics: ['operations'],
      query: PageQuery.extend({ status: z.enum(['due', 'refunded']).default('due') }),
      response: createPageSchema(Refund),
    },
    ({ dependencies, query }) => listRefunds(dependencies, query),
  ),
  api.post(
    '/operator/refunds/:refundId/complete',
    { operationId: 'markRefunded', access: 'operator', params: z.object({ refundId: z.uuid() }) },
    ({ dependencies, user, params }) => markRefunded(dependencies, user.id, params.refundId),
  ),
];
