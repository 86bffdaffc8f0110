import axios from 'axios';

import type { LocalFile, Uploader } from '@/services';

/** An uploader for runtimes with a standard FormData: the browser and Node. */
export function createBlobUploader(readBlob: (file: LocalFile) => Promise<Blob>): Uploader {
  return {
    async upload({ url, file, fields = {}, headers, onProgress, signal }) {
      const form = new FormData();
      for (const [name, value] of Object.entries(fields)) form.append(name, value);
      form.append('file', await readBlob(file), file.name);

      const response = await axios.post<string>(url, form, {
        headers,
        signal,
        responseType: 'text',
        validateStatus: null,
        onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
      });
      return { status: response.status, body: response.data };
    },
  };
}
