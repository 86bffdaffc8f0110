import { AxiosError, isAxiosError } from 'axios';

import type { ErrorCode, ErrorResponse } from './generated';
import { zErrorResponse } from './generated/zod.gen';

export type ErrorDetails = NonNullable<ErrorResponse['details']>;

/** Any failure of a request as plain data, so that it can be stored with a queue entry. */
export interface ApiError {
  /** `response`: the server answered with an error status. `unexpected`: not an HTTP failure. */
  kind: 'network' | 'timeout' | 'response' | 'unexpected';
  status: number | null;
  /** Null when the response body is not the API's, such as a reverse proxy's error page. */
  code: ErrorCode | null;
  details: ErrorDetails;
  fieldErrors: NonNullable<ErrorResponse['fieldErrors']>;
}

/** Throws an `ApiError` from code that does not use axios, such as an upload. */
export class RequestError extends Error {
  constructor(readonly apiError: ApiError) {
    super(`Request failed: kind=${apiError.kind} code=${apiError.code ?? 'none'}`);
    this.name = 'RequestError';
  }
}

export function createApiError(kind: ApiError['kind']): ApiError {
  return { kind, status: null, code: null, details: {}, fieldErrors: {} };
}

export function parseErrorResponse(status: number, body: unknown): ApiError {
  const { data } = zErrorResponse.safeParse(body);
  return {
    kind: 'response',
    status,
    code: data?.code ?? null,
    details: data?.details ?? {},
    fieldErrors: data?.fieldErrors ?? {},
  };
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof RequestError) return error.apiError;
  if (!isAxiosError(error)) return createApiError('unexpected');
  if (error.response && error.response.status >= 400) {
    return parseErrorResponse(error.response.status, error.response.data);
  }
  const isTimeout = error.code === AxiosError.ECONNABORTED || error.code === AxiosError.ETIMEDOUT;
  return createApiError(isTimeout ? 'timeout' : 'network');
}

/** Some reverse proxies answer 404, without the API's error body, while the server restarts. */
export function isProxyNotFound({ status, code }: ApiError): boolean {
  return status === 404 && code === null;
}

/** True when the failure leaves open whether the server is reachable at all. */
export function isConnectionError(error: ApiError): boolean {
  const { kind, status } = error;
  if (status === null) return kind === 'network' || kind === 'timeout';
  return status >= 502 || isProxyNotFound(error);
}
