import { idParamsSchema } from '../../http/fields.ts';
import { type Access, defineRoute, type Route } from '../../http/route.ts';
import { listMessages } from '../chat/list-messages.ts';
import { messageListQuerySchema, messagePageSchema } from '../chat/schemas.ts';
import type { MediaVariant } from '../media/media-files.ts';
import { attachmentSchema, uploadSchema } from '../media/schemas.ts';
import { sendMedia } from '../media/send-media.ts';
import { storeMedia } from '../media/store-media.ts';
import { uploadFormat } from '../media/upload-format.ts';
import { portalAccess, type PortalContext } from './portal-access.ts';
import { consumePortalRateLimit } from './portal-rate-limits.ts';

/** Rejects an upload over the limit before its body is read. */
const uploadAccess: Access<PortalContext> = {
  authorize: async (request, dependencies) => {
    const context = await portalAccess.authorize(request, dependencies);
    await consumePortalRateLimit(context, 'portal_upload');
    return context;
  },
};

function defineDownloadRoute(path: string, variant: MediaVariant): Route {
  return defineRoute({
    method: 'get',
    path,
    operationId: `portal/media/${variant}`,
    summary: "Download an attachment of the customer's conversation",
    access: portalAccess,
    params: idParamsSchema,
    responseContentType: 'application/octet-stream',
    handle: ({ context, params, ...exchange }) =>
      sendMedia(context, exchange, { id: params.id, variant, customerId: context.customer.id }),
  });
}

export const portalChatRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/:customerId/messages',
    operationId: 'listPortalMessages',
    summary: "List the messages of the customer's conversation, newest first",
    access: portalAccess,
    query: messageListQuerySchema,
    response: messagePageSchema,
    handle: ({ context, query }) => listMessages(context, context.customer.id, query),
  }),
  defineRoute({
    method: 'post',
    path: '/:customerId/media',
    operationId: 'uploadPortalMedia',
    summary: 'Upload a photo or a file as the customer',
    access: uploadAccess,
    body: uploadSchema,
    bodyFormat: uploadFormat,
    response: attachmentSchema,
    status: 201,
    handle: ({ context, body, dependencies }) =>
      storeMedia(context, body, {
        mediaDirectory: dependencies.configuration.mediaDirectory,
        customerId: context.customer.id,
      }),
  }),
  defineDownloadRoute('/:customerId/media/:id', 'full'),
  defineDownloadRoute('/:customerId/media/:id/thumbnail', 'thumbnail'),
];
