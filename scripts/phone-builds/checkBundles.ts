import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { runExpo } from './runExpo';

const NON_PRODUCTION_MODULE = /^\/?(dev|tests|scripts|server)\/|^\/?src\/.*\.test\.tsx?$/;
// Only the style sheet that NativeWind compiles contains this string.
const STYLE_SHEET_VARIABLE = '--color-background';
// Present when an import bypasses Paper's Babel plugin, and bundles every component.
const PAPER_INDEX_MODULE = '/node_modules/react-native-paper/lib/module/index.js';
// Each has a native module for one platform only, so the other platform must not import it.
const WIDGET_PACKAGES = { ios: 'expo-widgets', android: 'react-native-android-widget' };
/** The limit for one platform's bundle and assets together. */
const MAX_TOTAL_BYTES = 9_300_000;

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

function sumFileSizes(directory: string, filePaths: string[]): number {
  const sizes = filePaths.map((filePath) => statSync(path.join(directory, filePath)).size);
  return sizes.reduce((total, size) => total + size, 0);
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

function checkModules(platform: string, sources: string[]): void {
  assert.ok(sources.includes('/src/App.tsx'), `${platform} source map lacks /src/App.tsx`);
  const unexpectedModules = sources.filter(
    (source) => NON_PRODUCTION_MODULE.test(source) || source === PAPER_INDEX_MODULE,
  );
  assert.deepEqual(unexpectedModules, [], `${platform} bundle has unexpected modules`);

  for (const [widgetPlatform, packageName] of Object.entries(WIDGET_PACKAGES)) {
    const isBundled = sources.some((source) => source.startsWith(`/node_modules/${packageName}/`));
    assert.equal(
      isBundled,
      platform === widgetPlatform,
      `${packageName} must be in the ${widgetPlatform} bundle only`,
    );
  }
}

function checkSize(platform: string, bundleBytes: number, assetBytes: number): void {
  const summary = `${platform}: bundle ${formatMegabytes(bundleBytes)}, assets ${formatMegabytes(assetBytes)}`;
  console.log(summary);
  assert.ok(
    bundleBytes + assetBytes < MAX_TOTAL_BYTES,
    `${summary}; the total must be below ${formatMegabytes(MAX_TOTAL_BYTES)}`,
  );
}

/** Exports the production entry point for both platforms, and checks its modules and size. */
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
    checkModules(platform, sources);
    const bundleContent = readFileSync(path.join(outputDirectory, bundle));
    assert.ok(
      bundleContent.includes(STYLE_SHEET_VARIABLE),
      `${platform} bundle has no style sheet`,
    );

    const assetPaths = assets.map((asset) => asset.path);
    checkSize(
      platform,
      sumFileSizes(outputDirectory, [bundle]),
      sumFileSizes(outputDirectory, assetPaths),
    );
  }
}
