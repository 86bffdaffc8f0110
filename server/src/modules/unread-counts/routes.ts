import { z } from 'zod';
import { anyRoleAccess } from '../../http/access.ts';
import { countSchema } from '../../http/fields.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { countUnreadMessages } from '../chat/unread-messages.ts';
import { countUnreadNotifications } from '../notifications/count-unread-notifications.ts';

export const unreadCountRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/api/unread-counts',
    operationId: 'getUnreadCounts',
    summary: "Count the user's unread chat messages and notifications",
    access: anyRoleAccess,
    response: z
      .object({ messages: countSchema, notifications: countSchema })
      .meta({ id: 'UnreadCounts' }),
    handle: async ({ context }) => {
      const [messages, notifications] = await Promise.all([
        countUnreadMessages(context),
        countUnreadNotifications(context),
      ]);
      return { messages, notifications };
    },
  }),
];
