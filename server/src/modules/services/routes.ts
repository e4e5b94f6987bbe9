import { z } from 'zod';
import { streamBody } from '../../http/request-body.ts';
import { api, type Route } from '../../http/route.ts';
import { UploadQuery } from '../files/schemas.ts';
import { MAX_ATTACHMENT_BYTES } from '../files/service.ts';
import { getOrder } from '../orders/reading.ts';
import { Order, OrderParams } from '../orders/schemas.ts';
import { consentRoutes } from './consent-routes.ts';
import { deliverReport, getExpertOrder, postOrderUpdate } from './fulfilment.ts';
import { placeBackgroundCheck, placeOutsourcing, repeatOrder } from './ordering.ts';
import {
  BackgroundCheckPlacement,
  ExpertOrder,
  NewOrderUpdate,
  OutsourcingPlacement,
} from './schemas.ts';

export const serviceRoutes: Route[] = [
  api.post(
    '/orders/background-check',
    {
      operationId: 'placeBackgroundCheck',
      access: 'companyMember',
      body: BackgroundCheckPlacement,
      response: Order,
    },
    async ({ dependencies, user, body }) => {
      await placeBackgroundCheck(dependencies, user, body);
      return getOrder(dependencies, user, body.orderId);
    },
  ),
  api.post(
    '/orders/outsourcing',
    {
      operationId: 'placeOutsourcing',
      access: 'companyMember',
      body: OutsourcingPlacement,
      response: Order,
    },
    async ({ dependencies, user, body }) => {
      await placeOutsourcing(dependencies, user, body);
      return getOrder(dependencies, user, body.orderId);
    },
  ),
  api.post(
    '/orders/:orderId/repeat',
    { operationId: 'repeatOrder', access: 'companyMember', params: OrderParams, response: Order },
    async ({ dependencies, user, params }) =>
      getOrder(dependencies, user, await repeatOrder(dependencies, user, params.orderId)),
  ),
  api.get(
    '/expert-orders/:orderId',
    {
      operationId: 'getExpertOrder',
      access: 'expert',
      topics: ['orders', 'queue'],
      params: OrderParams,
      response: ExpertOrder,
    },
    ({ dependencies, user, params }) => getExpertOrder(dependencies, user.id, params.orderId),
  ),
  api.put(
    '/expert-orders/:orderId/updates/:updateId',
    {
      operationId: 'postOrderUpdate',
      access: 'expert',
      params: OrderParams.extend({ updateId: z.uuid() }),
      body: NewOrderUpdate,
    },
    ({ dependencies, user, params, body }) => postOrderUpdate(dependencies, user.id, params, body),
  ),
  api.put(
    '/expert-orders/:orderId/report',
    {
      operationId: 'deliverOrderReport',
      access: 'expert',
      params: OrderParams,
      query: UploadQuery,
      requestContentType: 'application/octet-stream',
    },
    ({ dependencies, user, params, query, request }) =>
      deliverReport(
        dependencies,
        user.id,
        params.orderId,
        query,
        streamBody(request, MAX_ATTACHMENT_BYTES),
      ),
  ),
  ...consentRoutes,
];
