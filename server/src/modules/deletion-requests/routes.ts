import { anyRoleAccess, ownerAccess } from '../../http/access.ts';
import { idParamsSchema } from '../../http/fields.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { completeDeletionRequest } from './complete-deletion-request.ts';
import { getDeletionRequest, listDeletionRequests } from './list-deletion-requests.ts';
import { createDeletionRequest, withdrawDeletionRequest } from './save-deletion-request.ts';
import {
  deletionRequestPageSchema,
  deletionRequestSchema,
  newDeletionRequestSchema,
} from './schemas.ts';

export const deletionRequestRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/api/deletion-requests',
    operationId: 'listDeletionRequests',
    summary: "List all deletion requests for an owner, and the user's own for other roles",
    access: anyRoleAccess,
    response: deletionRequestPageSchema,
    handle: async ({ context }) => {
      const userId = context.user.role === 'owner' ? undefined : context.user.id;
      return { items: await listDeletionRequests(context, userId), nextCursor: null };
    },
  }),
  defineRoute({
    method: 'post',
    path: '/api/deletion-requests',
    operationId: 'createDeletionRequest',
    summary: "Request the deletion of the signed-in user's data",
    access: anyRoleAccess,
    body: newDeletionRequestSchema,
    response: deletionRequestSchema,
    status: 201,
    handle: ({ context, body }) => createDeletionRequest(context, body.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/api/deletion-requests/:id',
    operationId: 'withdrawDeletionRequest',
    summary: "Withdraw the signed-in user's pending deletion request",
    access: anyRoleAccess,
    params: idParamsSchema,
    status: 204,
    handle: ({ context, params }) => withdrawDeletionRequest(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/api/deletion-requests/:id/complete',
    operationId: 'completeDeletionRequest',
    summary: "Anonymize the request's user, and delete their personal data",
    access: ownerAccess,
    params: idParamsSchema,
    response: deletionRequestSchema,
    handle: async ({ context, params }) => {
      await completeDeletionRequest(context, params.id);
      return getDeletionRequest(context, params.id);
    },
  }),
];
