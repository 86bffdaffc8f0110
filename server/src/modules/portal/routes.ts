import { anyRoleAccess } from '../../http/access.ts';
import { idParamsSchema } from '../../http/fields.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { STOREFRONT_BASE_PATH } from '../storefront/base-path.ts';
import { externalIdParamsSchema } from '../storefront/schemas.ts';
import { storefrontAccess } from '../storefront/storefront-access.ts';
import {
  createPortalLink,
  getCustomerIdByExternalId,
  getPortalStatus,
  revokePortalLinks,
} from './portal-links.ts';
import { newPortalLinkSchema, portalLinkSchema, portalStatusSchema } from './schemas.ts';

const linkContract = {
  path: '/api/customers/:id/portal-links',
  access: anyRoleAccess,
  params: idParamsSchema,
};

/** The API that manages links. The customer's own routes are in create-portal-router.ts. */
export const portalRoutes: Route[] = [
  defineRoute({
    ...linkContract,
    method: 'get',
    operationId: 'getPortalStatus',
    summary: "Count a customer's portal links, and tell when one was last opened",
    response: portalStatusSchema,
    handle: ({ context, params }) => getPortalStatus(context, params.id),
  }),
  defineRoute({
    ...linkContract,
    method: 'post',
    operationId: 'createPortalLink',
    summary: "Issue a new private link to a customer's portal",
    body: newPortalLinkSchema,
    response: portalLinkSchema,
    status: 201,
    handle: ({ context, params, body, dependencies: { configuration } }) =>
      createPortalLink(context, params.id, { ...body, publicUrl: configuration.publicUrl }),
  }),
  defineRoute({
    ...linkContract,
    method: 'delete',
    operationId: 'revokePortalLinks',
    summary: "Revoke all of a customer's portal links",
    response: portalStatusSchema,
    handle: ({ context, params }) => revokePortalLinks(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: `${STOREFRONT_BASE_PATH}/customers/:externalId/portal-links`,
    operationId: 'createStorefrontPortalLink',
    summary: "Issue a new private link to a storefront customer's portal",
    access: storefrontAccess,
    params: externalIdParamsSchema,
    response: portalLinkSchema,
    status: 201,
    handle: async ({ context, params, dependencies: { configuration } }) => {
      const customerId = await getCustomerIdByExternalId(context, params.externalId);
      return createPortalLink(context, customerId, { publicUrl: configuration.publicUrl });
    },
  }),
];
