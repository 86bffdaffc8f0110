import type { ImageCompressor } from '@/services';
import { getCompressedSideLength, JPEG_QUALITY, replaceExtension } from '@/services/localFile';

export const browserImageCompressor: ImageCompressor = {
  async compress(photo) {
    const response = await fetch(photo.uri);
    const bitmap = await createImageBitmap(await response.blob());
    const scale = getCompressedSideLength(photo) / Math.max(bitmap.width, bitmap.height);
    const canvas = new OffscreenCanvas(
      Math.round(bitmap.width * scale),
      Math.round(bitmap.height * scale),
    );
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
    return {
      uri: URL.createObjectURL(blob),
      name: replaceExtension(photo.name, '.jpg'),
      mimeType: blob.type,
      bytes: blob.size,
    };
  },
};
