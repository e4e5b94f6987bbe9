import { createPageSchema, PageQuery } from '../../http/pagination.ts';
import { api, type Route } from '../../http/route.ts';
import { sendStoredFile } from '../files/service.ts';
import { paymentRoutes } from './payment-routes.ts';
import { placeQuotaOrder } from './placement.ts';
import { getOrder, getReportFile, listOrders } from './reading.ts';
import { Order, OrderParams, OrderPlacement, OrderSummary, QuotaPack } from './schemas.ts';
import { cancelUnpaidOrder } from './state.ts';

export const orderRoutes: Route[] = [
  api.get(
    '/orders',
    {
      operationId: 'listOrders',
      access: 'companyMember',
      topics: ['orders'],
      query: PageQuery,
      response: createPageSchema(OrderSummary),
    },
    ({ dependencies, user, query }) => listOrders(dependencies, user.companyId, query),
  ),
  api.post(
    '/orders/quota',
    {
      operationId: 'placeQuotaOrder',
      access: 'companyMember',
      body: OrderPlacement.extend({ pack: QuotaPack }),
      response: Order,
    },
    async ({ dependencies, user, body }) => {
      await placeQuotaOrder(dependencies, user, body);
      return getOrder(dependencies, user, body.orderId);
    },
  ),
  api.get(
    '/orders/:orderId',
    {
      operationId: 'getOrder',
      access: 'companyMember',
      topics: ['orders'],
      params: OrderParams,
      response: Order,
    },
    ({ dependencies, user, params }) => getOrder(dependencies, user, params.orderId),
  ),
  api.post(
    '/orders/:orderId/cancel',
    { operationId: 'cancelOrder', access: 'companyMember', params: OrderParams },
    ({ dependencies, user, params }) =>
      cancelUnpaidOrder(dependencies, user.companyId, params.orderId),
  ),
  api.get(
    '/orders/:orderId/report',
    {
      operationId: 'getOrderReport',
      access: 'signed',
      params: OrderParams,
      responseContentType: 'application/octet-stream',
    },
    async ({ dependencies, user, params, response }) =>
      sendStoredFile(
        dependencies,
        response,
        await getReportFile(dependencies, user, params.orderId),
      ),
  ),
  ...paymentRoutes,
];
