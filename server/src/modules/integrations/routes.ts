import { ownerAccess } from '../../http/access.ts';
import { idParamsSchema } from '../../http/fields.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { createIntegration } from './create-integration.ts';
import { describeIntegration } from './describe-integration.ts';
import { getIntegration, listIntegrations } from './get-integration.ts';
import {
  integrationPageSchema,
  integrationSchema,
  integrationUpdateSchema,
  integrationWithKeySchema,
  newIntegrationSchema,
} from './schemas.ts';
import { replaceIntegrationKey, setIntegrationEnabled } from './update-integration.ts';

export const integrationRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/api/integrations',
    operationId: 'listIntegrations',
    summary: "List the store's integrations, of which there is at most one per kind",
    access: ownerAccess,
    response: integrationPageSchema,
    handle: async ({ context, dependencies }) => ({
      items: (await listIntegrations(context)).map((row) => describeIntegration(row, dependencies)),
      nextCursor: null,
    }),
  }),
  defineRoute({
    method: 'get',
    path: '/api/integrations/:id',
    operationId: 'getIntegration',
    summary: 'Get an integration',
    access: ownerAccess,
    params: idParamsSchema,
    response: integrationSchema,
    handle: async ({ context, params, dependencies }) =>
      describeIntegration(await getIntegration(context, params.id), dependencies),
  }),
  defineRoute({
    method: 'post',
    path: '/api/integrations',
    operationId: 'createIntegration',
    summary: 'Add an integration, and get its key',
    access: ownerAccess,
    body: newIntegrationSchema,
    response: integrationWithKeySchema,
    status: 201,
    handle: async ({ context, body, dependencies }) =>
      describeIntegration(await createIntegration(context, body), dependencies),
  }),
  defineRoute({
    method: 'patch',
    path: '/api/integrations/:id',
    operationId: 'updateIntegration',
    summary: 'Enable or disable an integration',
    access: ownerAccess,
    params: idParamsSchema,
    body: integrationUpdateSchema,
    response: integrationSchema,
    handle: async ({ context, params, body, dependencies }) => {
      const integration = await setIntegrationEnabled(context, params.id, body.enabled);
      return describeIntegration(integration, dependencies);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/api/integrations/:id/key',
    operationId: 'replaceIntegrationKey',
    summary: "Replace an integration's key; the previous one stops working at once",
    access: ownerAccess,
    params: idParamsSchema,
    response: integrationWithKeySchema,
    handle: async ({ context, params, dependencies }) =>
      describeIntegration(await replaceIntegrationKey(context, params.id), dependencies),
  }),
];
