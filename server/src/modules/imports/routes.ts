import { rm } from 'node:fs/promises';
import { ownerAccess } from '../../http/access.ts';
import { ApiError } from '../../http/api-error.ts';
import { idParamsSchema } from '../../http/fields.ts';
import { createMultipartFormat } from '../../http/multipart.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { buildTemplate } from './build-template.ts';
import { findLatestImportRun, getImportRun } from './get-import-run.ts';
import { importCsv } from './import-csv.ts';
import {
  importRequestSchema,
  type ImportRun,
  importRunSchema,
  latestImportSchema,
  MAX_IMPORT_BYTES,
  templateParamsSchema,
} from './schemas.ts';

function createRejectedFileError({
  id,
  fileRejection,
  rejections,
  rejectedCount,
}: ImportRun): ApiError {
  const firstMessage = (fileRejection ?? rejections[0])?.message ?? '';
  return new ApiError('invalid_file', `Nothing was imported: ${firstMessage}`, {
    details: { id, rejectedCount },
    fieldErrors: fileRejection
      ? { file: firstMessage }
      : Object.fromEntries(rejections.map(({ row, message }) => [`rows.${String(row)}`, message])),
  });
}

export const importRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/api/imports',
    operationId: 'createImport',
    summary: 'Preview or import a CSV file of at most 50 MB, and answer when it is finished',
    access: ownerAccess,
    body: importRequestSchema,
    bodyFormat: createMultipartFormat(importRequestSchema, MAX_IMPORT_BYTES),
    response: importRunSchema,
    handle: async ({ context, body }) => {
      const run = await importCsv(context, body).finally(() => rm(body.file.path, { force: true }));
      if (run.status === 'rejected' && !run.dryRun) throw createRejectedFileError(run);
      return run;
    },
  }),
  defineRoute({
    method: 'get',
    path: '/api/imports/latest',
    operationId: 'getLatestImport',
    summary: "Get the store's latest import that is not a dry run",
    access: ownerAccess,
    response: latestImportSchema,
    handle: async ({ context }) => ({ run: await findLatestImportRun(context) }),
  }),
  defineRoute({
    method: 'get',
    path: '/api/imports/templates/:entityType',
    operationId: 'downloadImportTemplate',
    summary: 'Download the Tillside layout with one example row',
    access: ownerAccess,
    params: templateParamsSchema,
    responseContentType: 'text/csv',
    handle: ({ context, params: { entityType }, response }) => {
      response
        .attachment(`${entityType}-template.csv`)
        .send(buildTemplate(entityType, context.store));
    },
  }),
  defineRoute({
    method: 'get',
    path: '/api/imports/:id',
    operationId: 'getImport',
    summary: 'Get the progress or the result of an import',
    access: ownerAccess,
    params: idParamsSchema,
    response: importRunSchema,
    handle: ({ context, params }) => getImportRun(context, params.id),
  }),
];
