import { ownerAccess } from '../../http/access.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { createProduct } from './create-product.ts';
import { newProductSchema, productSchema } from './schemas.ts';

export const productRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/api/products',
    operationId: 'createProduct',
    summary: 'Create a product, or update the one with the same SKU',
    access: ownerAccess,
    body: newProductSchema,
    response: productSchema,
    status: 201,
    handle: ({ context, body }) => createProduct(context, body),
  }),
];
