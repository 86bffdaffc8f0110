import { createDocument } from 'zod-openapi';
import { describeRoutes } from './http/openapi-paths.ts';
import { messageStateSchema, newMessageSchema } from './modules/chat/schemas.ts';
import { routes } from './routes.ts';

export function createOpenApiDocument(): ReturnType<typeof createDocument> {
  return createDocument({
    openapi: '3.1.0',
    info: {
      title: 'Tillside API',
      version: '1.0.0',
      description:
        'Money is integer minor units. Instants are ISO 8601 UTC. Dates are YYYY-MM-DD in the store timezone.',
    },
    components: {
      // Socket payloads that no route refers to.
      schemas: { NewMessage: newMessageSchema },
      responses: {
        MessageStateEvent: {
          description: 'The answer to the socket event `message:send`.',
          content: { 'application/json': { schema: messageStateSchema } },
        },
      },
      securitySchemes: {
        accessToken: { type: 'http', scheme: 'bearer', description: 'From POST /auth/login.' },
        storefrontKey: {
          type: 'http',
          scheme: 'bearer',
          description: 'The key of the storefront API integration.',
        },
      },
    },
    paths: describeRoutes(routes),
  });
}
