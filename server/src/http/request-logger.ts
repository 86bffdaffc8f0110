import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';
import { errorSerializers } from '../logger.ts';

/** Logs the route pattern of each request. URLs and headers hold tokens and users' search text. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    wrapSerializers: false,
    serializers: {
      ...errorSerializers,
      req: (request: Request) => ({ id: request.id, method: request.method }),
      res: (response: Response) => ({
        route: (response.req.route as { path: string } | undefined)?.path,
        statusCode: response.statusCode,
      }),
    },
  });
}
