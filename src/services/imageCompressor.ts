import { File } from 'expo-file-system';
import { Image } from 'react-native-compressor';

import { getCacheDirectory } from './fileCache';
import {
  getCompressedSideLength,
  JPEG_QUALITY,
  replaceExtension,
  type LocalFile,
  type LocalPhoto,
} from './localFile';

export interface ImageCompressor {
  /** Returns an upright JPEG. It keeps the photo's metadata, which the server removes. */
  compress: (photo: LocalPhoto) => Promise<LocalFile>;
}

export const nativeImageCompressor: ImageCompressor = {
  async compress(photo) {
    // The manual method scales to exactly the maximum, upwards too.
    const sideLength = getCompressedSideLength(photo);
    const uri = await Image.compress(photo.uri, {
      compressionMethod: 'manual',
      maxWidth: sideLength,
      maxHeight: sideLength,
      quality: JPEG_QUALITY,
      output: 'jpg',
    });
    // Android returns the original when the JPEG is larger, so the type is read from the result.
    const file = new File(uri);
    await file.move(getCacheDirectory('photos'), { overwrite: true });
    return {
      uri: file.uri,
      name: replaceExtension(photo.name, file.extension),
      mimeType: file.type,
      bytes: file.size,
    };
  },
};
