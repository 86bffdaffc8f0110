import sharp from 'sharp';

/** Returns a transparent 40×30 image. */
export function createSmallImage(format: 'png' | 'jpeg' | 'webp' | 'avif' = 'png') {
  return sharp({ create: { width: 40, height: 30, channels: 4, background: 'transparent' } })
    .toFormat(format)
    .toBuffer();
}
