import { z } from 'zod';
import { createPageSchema, PageQuery } from '../../http/pagination.ts';
import { api, type Route } from '../../http/route.ts';
import { Notification } from './schemas.ts';
import { countUnreadNotifications, listNotifications, markNotificationsRead } from './service.ts';

export const notificationRoutes: Route[] = [
  api.get(
    '/notifications',
    {
      operationId: 'listNotifications',
      access: 'authenticated',
      topics: ['notifications'],
      query: PageQuery,
      response: createPageSchema(Notification),
    },
    ({ dependencies, user, query }) => listNotifications(dependencies, user.id, query),
  ),
  api.get(
    '/notifications/unread-count',
    {
      operationId: 'countUnreadNotifications',
      access: 'authenticated',
      topics: ['notifications'],
      response: z.object({ unreadCount: z.int() }),
    },
    ({ dependencies, user }) => countUnreadNotifications(dependencies, user.id),
  ),
  api.post(
    '/notifications/read',
    {
      operationId: 'markNotificationsRead',
      access: 'authenticated',
      body: z.object({ notificationId: z.uuid().optional() }),
    },
    ({ dependencies, user, body }) =>
      markNotificationsRead(dependencies, user.id, body.notificationId),
  ),
];
