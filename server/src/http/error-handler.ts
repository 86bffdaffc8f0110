import type { NextFunction, Request, Response } from 'express';
import { ApiError } from './api-error.ts';

/** What `pipeline` throws when the client disconnects during a download, or before it. */
const DISCONNECTION_CODES: unknown[] = ['ERR_STREAM_PREMATURE_CLOSE', 'ERR_STREAM_UNABLE_TO_PIPE'];

export function rejectUnknownRoute(request: Request): never {
  throw new ApiError('not_found', `No route for method=${request.method} path=${request.path}`);
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;

  // Express and its body parser put a 4xx `status` on the errors that a request causes.
  if (error instanceof Error && 'status' in error && Number(error.status) < 500) {
    return new ApiError(
      error.status === 413 ? 'payload_too_large' : 'invalid_input',
      error.message,
    );
  }
  return new ApiError('internal_error', 'Unexpected server error');
}

export function handleError(
  error: unknown,
  _request: Request,
  response: Response,
  // eslint-disable-next-line @typescript-eslint/no-unused-vars -- Express requires four parameters.
  _next: NextFunction,
): void {
  if (error instanceof Error && 'code' in error && DISCONNECTION_CODES.includes(error.code)) return;

  const apiError = toApiError(error);
  if (apiError.code === 'internal_error') response.log.error({ err: error }, 'Request failed');

  if (response.headersSent) {
    // Dropping the connection keeps a partial download from looking complete.
    response.destroy();
    return;
  }
  const retryAfterSeconds = apiError.data.details?.retryAfterSeconds;
  if (retryAfterSeconds !== undefined) response.set('Retry-After', String(retryAfterSeconds));
  response.status(apiError.status).type('json').json(apiError);
}
