import { anyRoleAccess } from '../../http/access.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { getProductAvailability } from './get-product-availability.ts';
import { availabilityListSchema, availabilityRequestSchema } from './schemas.ts';

export const productAvailabilityRoutes: Route[] = [
  defineRoute({
    // A read, but the product ids of a long document would not fit in a URL.
    method: 'post',
    path: '/api/product-availability',
    operationId: 'getProductAvailability',
    summary: "Get the current price and available stock of a document's products",
    access: anyRoleAccess,
    body: availabilityRequestSchema,
    response: availabilityListSchema,
    handle: ({ context, body }) => getProductAvailability(context, body),
  }),
];
