// Renders the app's icons from logo.svg: `node assets/renderIcons.mjs`. Uses the server's sharp.
import { createRequire } from 'node:module';
import path from 'node:path';

const sharp = createRequire(new URL('../server/', import.meta.url))('sharp');

const BRAND_COLOR = '#2563EB';
const TRANSPARENT = '#FFFFFF00';

// Android masks an adaptive icon to its central two thirds.
const ICONS = [
  { fileName: 'icon.png', size: 1024, logoScale: 1, isOpaque: true },
  { fileName: 'splash-icon.png', size: 1024, logoScale: 1 },
  { fileName: 'adaptive-icon.png', size: 1024, logoScale: 0.625 },
  { fileName: 'adaptive-icon-monochrome.png', size: 1024, logoScale: 0.625 },
  { fileName: 'notification-icon.png', size: 96, logoScale: 1 },
];

for (const { fileName, size, logoScale, isOpaque } of ICONS) {
  const logo = await sharp(path.join(import.meta.dirname, 'logo.svg'))
    .resize(size * logoScale)
    .toBuffer();
  const background = isOpaque ? BRAND_COLOR : TRANSPARENT;
  const icon = sharp({ create: { width: size, height: size, channels: 4, background } });
  icon.composite([{ input: logo }]);
  // The App Store rejects an icon that has an alpha channel.
  if (isOpaque) icon.removeAlpha();
  await icon.png({ compressionLevel: 9 }).toFile(path.join(import.meta.dirname, fileName));
}
