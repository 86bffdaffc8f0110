import { anyRoleAccess, ownerAccess } from '../../http/access.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { getStoreSummary } from './get-store-summary.ts';
import { storeSchema, storeSettingsSchema, storeSummarySchema } from './schemas.ts';
import { updateStoreSettings } from './update-store-settings.ts';

export const storeRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/api/store/summary',
    operationId: 'getStoreSummary',
    summary: "Get the current figure of each section in the app's menu",
    access: anyRoleAccess,
    response: storeSummarySchema,
    handle: ({ context }) => getStoreSummary(context),
  }),
  defineRoute({
    method: 'patch',
    path: '/api/store',
    operationId: 'updateStoreSettings',
    summary: 'Change the given settings of the store',
    access: ownerAccess,
    body: storeSettingsSchema,
    response: storeSchema,
    handle: ({ context, body }) => updateStoreSettings(context, body),
  }),
];
