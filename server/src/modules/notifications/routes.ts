import { anyRoleAccess } from '../../http/access.ts';
import { idParamsSchema } from '../../http/fields.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { createBatch } from './create-batch.ts';
import { listNotifications } from './list-notifications.ts';
import { markAllNotificationsRead, markNotificationRead } from './mark-notifications-read.ts';
import { getPreferences, updatePreferences } from './preferences.ts';
import { registerInstallation } from './register-installation.ts';
import {
  batchRequestSchema,
  batchSchema,
  notificationPageSchema,
  preferenceChangesSchema,
  preferencesSchema,
  readAllSchema,
} from './schemas.ts';

export const notificationRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/api/notifications',
    operationId: 'listNotifications',
    summary: "List the user's notifications, newest first",
    access: anyRoleAccess,
    query: pageQuerySchema,
    response: notificationPageSchema,
    handle: ({ context, query }) => listNotifications(context, query.cursor),
  }),
  defineRoute({
    method: 'post',
    path: '/api/notifications/read',
    operationId: 'markAllNotificationsRead',
    summary: "Mark all of the user's notifications as read",
    access: anyRoleAccess,
    body: readAllSchema,
    status: 204,
    handle: ({ context, body }) => markAllNotificationsRead(context, body.createdUntil),
  }),
  defineRoute({
    method: 'post',
    path: '/api/notifications/:id/read',
    operationId: 'markNotificationRead',
    summary: 'Mark a notification as read',
    access: anyRoleAccess,
    params: idParamsSchema,
    status: 204,
    handle: ({ context, params }) => markNotificationRead(context, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/api/notification-preferences',
    operationId: 'getNotificationPreferences',
    summary: "Get the user's notification preferences",
    access: anyRoleAccess,
    response: preferencesSchema,
    handle: ({ context }) => getPreferences(context),
  }),
  defineRoute({
    method: 'patch',
    path: '/api/notification-preferences',
    operationId: 'updateNotificationPreferences',
    summary: 'Enable or disable push, or one notification type',
    access: anyRoleAccess,
    body: preferenceChangesSchema,
    response: preferencesSchema,
    handle: ({ context, body }) => updatePreferences(context, body),
  }),
  defineRoute({
    method: 'put',
    path: '/api/installations/:id',
    operationId: 'registerInstallation',
    summary: 'Queue pushes for an installation token until the session ends',
    access: anyRoleAccess,
    params: idParamsSchema,
    status: 204,
    handle: ({ context, params }) => registerInstallation(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/api/installations/:id/batches',
    operationId: 'createNotificationBatch',
    summary: "Acknowledge an installation's last batch of notifications, and get the next",
    access: anyRoleAccess,
    params: idParamsSchema,
    body: batchRequestSchema,
    response: batchSchema,
    handle: ({ context, params, body }) =>
      createBatch(context, params.id, body.acknowledgedBatchNumber),
  }),
];
