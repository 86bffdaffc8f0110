// Renders the picture in Android's widget picker: `node assets/renderWidgetPreview.mjs`.
import { Buffer } from 'node:buffer';
import { createRequire } from 'node:module';
import path from 'node:path';

const sharp = createRequire(new URL('../server/', import.meta.url))('sharp');

const svg = `
<svg xmlns="http://www.w3.org/2000/svg" width="480" height="480" viewBox="0 0 160 160"
     font-family="Roboto, Liberation Sans, sans-serif" fill="#FFFFFF">
  <rect width="160" height="160" rx="24" fill="#2563EB" />
  <text x="14" y="29" font-size="14" font-weight="600">Total sales</text>
  <text x="14" y="46" font-size="12" fill="#EBF3FF">Wed, Oct 21</text>
  <text x="14" y="90" font-size="27" font-weight="600">$2,480.50</text>
  <text x="14" y="111" font-size="14">3 unpaid orders</text>
  <text x="14" y="143" font-size="12" fill="#EBF3FF">Updated 9:41 AM</text>
</svg>`;

await sharp(Buffer.from(svg))
  .png({ palette: true })
  .toFile(path.join(import.meta.dirname, 'widget-preview.png'));
