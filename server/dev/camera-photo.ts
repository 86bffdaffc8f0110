import { randomBytes } from 'node:crypto';
import sharp from 'sharp';

const WIDTH = 4032;
const HEIGHT = 3024;
const NOISE_SCALE = 6;

/**
 * Returns a JPEG of about 3 MB as a phone that is held upright stores it: 4032×3024 with EXIF
 * orientation 6 and a GPS position. A red band along its left edge is at the top once it is upright.
 */
export function createCameraPhoto(): Promise<Buffer> {
  const raw = { width: WIDTH / NOISE_SCALE, height: HEIGHT / NOISE_SCALE, channels: 3 } as const;
  const band = { width: 400, height: HEIGHT, channels: 3, background: 'red' } as const;
  return sharp(randomBytes(raw.width * raw.height * raw.channels), { raw })
    .resize(WIDTH, HEIGHT)
    .composite([{ input: { create: band }, left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '45/1 31/1 0/1' } })
    .jpeg({ quality: 85 })
    .toBuffer();
}
