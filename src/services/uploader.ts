import { File, UploadType } from 'expo-file-system';

import type { LocalFile } from './localFile';

export interface UploadRequest {
  url: string;
  /** Sent as the multipart part `file`. Its file name comes from `uri`, so send `name` as a field. */
  file: LocalFile;
  fields?: Record<string, string>;
  headers?: Record<string, string>;
  /** Receives the sent fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export interface UploadResponse {
  status: number;
  body: string;
}

export interface Uploader {
  /** Resolves for every HTTP status. Rejects on a network failure or an abort. */
  upload: (request: UploadRequest) => Promise<UploadResponse>;
}

export const nativeUploader: Uploader = {
  upload: ({ url, file, fields, headers, onProgress, signal }) =>
    new File(file.uri).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: file.mimeType,
      parameters: fields,
      headers,
      signal,
      // An iOS background session waits for connectivity instead of reporting the failure.
      sessionType: 'foreground',
      onProgress: ({ bytesSent, totalBytes }) => {
        if (totalBytes > 0) onProgress?.(bytesSent / totalBytes);
      },
    }),
};
