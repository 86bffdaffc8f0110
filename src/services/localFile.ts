export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
  bytes: number;
}

export interface LocalPhoto extends LocalFile {
  /** In pixels; 0 when the system does not report it. */
  width: number;
  height: number;
}

const MAX_PHOTO_SIDE_PIXELS = 2048;
export const JPEG_QUALITY = 0.8;

/** The longest side of `photo` after compression, which never upscales. */
export function getCompressedSideLength({
  width,
  height,
}: Pick<LocalPhoto, 'width' | 'height'>): number {
  return Math.min(Math.max(width, height) || MAX_PHOTO_SIDE_PIXELS, MAX_PHOTO_SIDE_PIXELS);
}

/** `extension` includes its leading dot. */
export function replaceExtension(fileName: string, extension: string): string {
  return fileName.replace(/\.[^.]*$/, '') + extension;
}

/** Makes a user-supplied name safe as one segment of a file URI. */
export function sanitizeFileName(fileName: string): string {
  return fileName.replace(/^\.+|[\\/:*?"<>|#%[\]^\n\r\t]/g, '_') || 'file';
}
