import { anyRoleAccess } from '../../http/access.ts';
import { idParamsSchema } from '../../http/fields.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { attachmentSchema, uploadSchema } from './schemas.ts';
import { sendMedia } from './send-media.ts';
import { storeMedia } from './store-media.ts';
import { uploadFormat } from './upload-format.ts';

export const mediaRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/media',
    operationId: 'uploadMedia',
    summary: 'Upload a photo or a file of at most 20 MB, to attach to a message',
    access: anyRoleAccess,
    body: uploadSchema,
    bodyFormat: uploadFormat,
    response: attachmentSchema,
    status: 201,
    handle: ({ context, body, dependencies }) =>
      storeMedia(context, body, { mediaDirectory: dependencies.configuration.mediaDirectory }),
  }),
  defineRoute({
    method: 'get',
    path: '/media/:id',
    operationId: 'downloadMedia',
    summary: 'Download a photo or a file',
    access: anyRoleAccess,
    params: idParamsSchema,
    responseContentType: 'application/octet-stream',
    handle: ({ context, params, ...exchange }) =>
      sendMedia(context, exchange, { id: params.id, variant: 'full', customerId: null }),
  }),
  defineRoute({
    method: 'get',
    path: '/media/:id/thumbnail',
    operationId: 'downloadThumbnail',
    summary: "Download a photo's thumbnail",
    access: anyRoleAccess,
    params: idParamsSchema,
    responseContentType: 'image/jpeg',
    handle: ({ context, params, ...exchange }) =>
      sendMedia(context, exchange, { id: params.id, variant: 'thumbnail', customerId: null }),
  }),
];
