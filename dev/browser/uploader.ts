import axios from 'axios';

import type { Uploader } from '@/services';

export const browserUploader: Uploader = {
  async upload({ url, file, fields = {}, headers, onProgress, signal }) {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) form.append(name, value);
    const content = await fetch(file.uri);
    form.append('file', await content.blob(), file.name);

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
