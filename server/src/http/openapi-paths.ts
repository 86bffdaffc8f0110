import type {
  ZodOpenApiContentObject,
  ZodOpenApiOperationObject,
  ZodOpenApiPathsObject,
} from 'zod-openapi';
import { errorResponseSchema } from './api-error.ts';
import type { Route } from './route.ts';

export function describeRoutes(routes: Route[]): ZodOpenApiPathsObject {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes) {
    const path = route.path.replaceAll(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method]: describeOperation(route) };
  }
  return paths;
}

function describeOperation(route: Route): ZodOpenApiOperationObject {
  const { access, params, query, body, bodyFormat } = route;
  return {
    operationId: route.operationId,
    summary: route.summary,
    security: access.securityScheme ? [{ [access.securityScheme]: [] }] : [],
    'x-roles': access.roles,
    requestParams: { ...(params && { path: params }), ...(query && { query }) },
    requestBody: body &&
      bodyFormat && {
        required: !body.safeParse({}).success,
        content: { [bodyFormat.contentType]: { schema: body } },
      },
    responses: {
      [route.status ?? 200]: { description: 'Success', content: describeResult(route) },
      default: {
        description: 'Error',
        content: { 'application/json': { schema: errorResponseSchema } },
      },
    },
  };
}

function describeResult({
  response,
  responseContentType,
}: Route): ZodOpenApiContentObject | undefined {
  if (responseContentType) {
    return { [responseContentType]: { schema: { type: 'string', format: 'binary' } } };
  }
  return response && { 'application/json': { schema: response } };
}
