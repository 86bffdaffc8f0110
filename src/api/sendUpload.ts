import { z } from 'zod';

import type { Uploader, UploadRequest, UploadResponse } from '@/services';

import { getAccessToken, handleUnauthorized, requireSession } from './accessToken';
import { createApiError, parseErrorResponse, RequestError } from './errors';
import { parseStoredJson } from './storage';

/** A large file may take minutes, so the timeout counts from the latest progress. */
const IDLE_TIMEOUT_MS = 30_000;

export type UploadOptions = Required<Pick<UploadRequest, 'file' | 'onProgress' | 'signal'>>;

/** Uploads as the signed-in user. Resolves with the response's JSON, or throws `RequestError`. */
export async function sendUpload(
  uploader: Uploader,
  path: string,
  request: UploadOptions & Pick<UploadRequest, 'fields'>,
): Promise<unknown> {
  const url = requireSession().baseUrl + path;
  const accessToken = await getAccessToken();
  const { status, body } = await uploadWithIdleTimeout(uploader, {
    ...request,
    url,
    headers: { Authorization: `Bearer ${accessToken}` },
  });

  const json = parseStoredJson(z.unknown(), body);
  if (status === 401) await handleUnauthorized(accessToken);
  if (status >= 400) throw new RequestError(parseErrorResponse(status, json));
  return json;
}

async function uploadWithIdleTimeout(
  uploader: Uploader,
  { signal, onProgress, ...request }: UploadRequest & UploadOptions,
): Promise<UploadResponse> {
  if (signal.aborted) throw new RequestError(createApiError('network'));
  const controller = new AbortController();
  const abortUpload = (): void => controller.abort();
  signal.addEventListener('abort', abortUpload);
  let timer = setTimeout(abortUpload, IDLE_TIMEOUT_MS);
  let isSettled = false;

  try {
    return await uploader.upload({
      ...request,
      signal: controller.signal,
      onProgress: (fraction) => {
        if (isSettled) return;
        clearTimeout(timer);
        timer = setTimeout(abortUpload, IDLE_TIMEOUT_MS);
        onProgress(fraction);
      },
    });
  } catch {
    throw new RequestError(createApiError('network'));
  } finally {
    isSettled = true;
    clearTimeout(timer);
  }
}
