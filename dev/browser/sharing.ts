import axios from 'axios';

import type { Sharing } from '@/services';
import { replaceExtension } from '@/services/localFile';

function saveBlob(blob: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Copies text to the clipboard and saves files as downloads. A PDF is saved as its HTML source. */
export const browserSharing: Sharing = {
  copyText: (text) => navigator.clipboard.writeText(text),
  shareText: (text) => navigator.clipboard.writeText(text),

  sharePdf({ html, fileName }) {
    saveBlob(new Blob([html], { type: 'text/html' }), replaceExtension(fileName, '.html'));
    return Promise.resolve();
  },

  async shareDownload({ url, headers, fileName }) {
    const response = await axios.get<Blob>(url, { headers, responseType: 'blob' });
    saveBlob(response.data, fileName);
  },
};
