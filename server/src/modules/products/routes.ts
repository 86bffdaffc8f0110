import { anyRoleAccess, ownerAccess } from '../../http/access.ts';
import { idParamsSchema } from '../../http/fields.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { createProduct } from './create-product.ts';
import { getProduct } from './get-product.ts';
import { listProducts } from './list-products.ts';
import {
  newProductSchema,
  productListQuerySchema,
  productPageSchema,
  productSchema,
} from './schemas.ts';

export const productRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/api/products',
    operationId: 'listProducts',
    summary: 'List or search products, with their stock per location',
    access: anyRoleAccess,
    query: productListQuerySchema,
    response: productPageSchema,
    handle: ({ context, query }) => listProducts(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/api/products/:id',
    operationId: 'getProduct',
    summary: 'Get a product',
    access: anyRoleAccess,
    params: idParamsSchema,
    response: productSchema,
    handle: ({ context, params }) => getProduct(context, params.id),
  }),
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
