import { writeFile } from 'node:fs/promises';
import { fileTypeFromFile } from 'file-type';
import sharp, { type OutputInfo } from 'sharp';
import { ApiError } from '../../http/api-error.ts';
import type { MediaPaths } from './media-files.ts';

const MAX_PHOTO_SIDE_PIXELS = 2048;
const MAX_THUMBNAIL_SIDE_PIXELS = 720;
const MAX_INPUT_PIXEL_COUNT = 120_000_000;

// sharp cannot decode HEIC. Rejecting it as a photo is safer than passing its GPS data on in a file.
const PHOTO_MIME_TYPE_PATTERN = /^image\/(jpeg|png|webp|avif|heic|heif)/;

// Each input is read once, so the cache would only hold memory and file descriptors.
sharp.cache(false);

/** Goes by the content: the name and the declared type are the uploader's claims. */
export async function isPhoto(filePath: string): Promise<boolean> {
  const fileType = await fileTypeFromFile(filePath);
  return PHOTO_MIME_TYPE_PATTERN.test(fileType?.mime ?? '');
}

/** Writes a photo and its thumbnail as upright JPEGs without metadata. */
export async function convertPhoto(
  inputPath: string,
  outputPaths: MediaPaths,
): Promise<{ bytes: number; width: number; height: number }> {
  const photo = await encodeJpeg(inputPath, MAX_PHOTO_SIDE_PIXELS).catch(() => {
    throw new ApiError(
      'invalid_file',
      `file is not a decodable JPEG, PNG, WebP or AVIF within maxPixelCount=${MAX_INPUT_PIXEL_COUNT}`,
      { details: { reason: 'unreadable_photo' } },
    );
  });
  const thumbnail = await encodeJpeg(photo.data, MAX_THUMBNAIL_SIDE_PIXELS);
  await writeFile(outputPaths.full, photo.data);
  await writeFile(outputPaths.thumbnail, thumbnail.data);
  return { bytes: photo.info.size, width: photo.info.width, height: photo.info.height };
}

function encodeJpeg(
  input: string | Buffer,
  maxSidePixels: number,
): Promise<{ data: Buffer; info: OutputInfo }> {
  return sharp(input, { failOn: 'truncated', limitInputPixels: MAX_INPUT_PIXEL_COUNT })
    .autoOrient()
    .resize(maxSidePixels, maxSidePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer({ resolveWithObject: true });
}
