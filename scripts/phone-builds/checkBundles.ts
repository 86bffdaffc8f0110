import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { runExpo } from './runExpo';

const NON_PRODUCTION_MODULE = /^\/?(dev|tests|scripts|server)\/|^\/?src\/.*\.test\.tsx?$/;
// Only the style sheet that NativeWind compiles contains this string.
const STYLE_SHEET_VARIABLE = '--color-background';

const metadataSchema = z.object({
  fileMetadata: z.record(
    z.enum(['ios', 'android']),
    z.object({ bundle: z.string(), assets: z.array(z.object({ path: z.string() })) }),
  ),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readJson(directory: string, filePath: string): unknown {
  return JSON.parse(readFileSync(path.join(directory, filePath), 'utf8'));
}

function formatTotalSize(directory: string, filePaths: string[]): string {
  const sizes = filePaths.map((filePath) => statSync(path.join(directory, filePath)).size);
  return `${(sizes.reduce((total, size) => total + size, 0) / 1e6).toFixed(2)} MB`;
}

/** Exports the production entry point for both platforms, checks its modules and prints its size. */
export function checkBundles(outputDirectory: string): void {
  // The Hermes compiler has no build for Linux on Arm.
  const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
  runExpo([
    'export',
    '--source-maps',
    ...(hasHermesCompiler ? [] : ['--no-bytecode']),
    '--output-dir',
    outputDirectory,
  ]);

  const { fileMetadata } = metadataSchema.parse(readJson(outputDirectory, 'metadata.json'));
  for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
    const { sources } = sourceMapSchema.parse(readJson(outputDirectory, `${bundle}.map`));
    assert.ok(sources.includes('/src/App.tsx'), `${platform} source map lacks /src/App.tsx`);
    const unexpectedModules = sources.filter((source) => NON_PRODUCTION_MODULE.test(source));
    assert.deepEqual(unexpectedModules, [], `${platform} bundle has non-production modules`);
    const bundleContent = readFileSync(path.join(outputDirectory, bundle));
    assert.ok(
      bundleContent.includes(STYLE_SHEET_VARIABLE),
      `${platform} bundle has no style sheet`,
    );

    const bundleSize = formatTotalSize(outputDirectory, [bundle]);
    const assetPaths = assets.map((asset) => asset.path);
    console.log(
      `${platform}: bundle ${bundleSize}, assets ${formatTotalSize(outputDirectory, assetPaths)}`,
    );
  }
}
