import { setStringAsync } from 'expo-clipboard';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { getCacheDirectory } from './fileCache';
import { sanitizeFileName } from './localFile';

const PAPER_SIZE_POINTS = { a4: { width: 595, height: 842 }, letter: { width: 612, height: 792 } };

export type PaperSize = keyof typeof PAPER_SIZE_POINTS;

/** Passes content to other apps, by the clipboard or the share sheet. Each `fileName` includes its extension. */
export interface Sharing {
  copyText: (text: string) => Promise<void>;
  /** Shares plain text, which may be or contain a link. */
  shareText: (text: string) => Promise<void>;
  sharePdf: (document: { html: string; fileName: string; paperSize: PaperSize }) => Promise<void>;
  /** Rejects when the download fails or its HTTP status is not 2xx. */
  shareDownload: (download: {
    url: string;
    headers?: Record<string, string>;
    fileName: string;
  }) => Promise<void>;
}

// iOS ignores the CSS `@page` margin, and Android ignores this option.
const PDF_MARGIN_POINTS = { top: 36, right: 36, bottom: 36, left: 36 };

// The receiving app may read the file after the sheet closes, so it stays until sign-out.
function getCacheFile(fileName: string): File {
  return new File(getCacheDirectory('shared'), sanitizeFileName(fileName));
}

export const nativeSharing: Sharing = {
  async copyText(text) {
    await setStringAsync(text);
  },

  async shareText(text) {
    await Share.share({ message: text });
  },

  async sharePdf({ html, fileName, paperSize }) {
    const { uri } = await printToFileAsync({
      ...PAPER_SIZE_POINTS[paperSize],
      html,
      margins: PDF_MARGIN_POINTS,
    });
    const file = getCacheFile(fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  async shareDownload({ url, headers, fileName }) {
    const file = getCacheFile(fileName);
    await File.downloadFileAsync(url, file, { headers, idempotent: true });
    await shareAsync(file.uri);
  },
};
