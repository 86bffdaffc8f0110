import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';

import sirv from 'sirv';

const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');

/** Writes the browser preview to dev/dist, unless REUSE_WEB_EXPORT is set. */
export async function exportWebPreview() {
  if (process.env.REUSE_WEB_EXPORT) return;
  // Expo reads a directory that follows a boolean option as that option's value.
  const options = ['--no-minify', '--platform', 'web', '--output-dir', 'dist'];
  await promisify(execFile)('npx', ['expo', 'export', ...options, 'dev'], { cwd: ROOT_DIRECTORY });
}

/** Serves dev/dist on a free port, published as WEB_PREVIEW_URL. Returns the function that stops it. */
export async function serveWebPreview() {
  const server = createServer(sirv(path.join(ROOT_DIRECTORY, 'dev/dist'), { single: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  process.env.WEB_PREVIEW_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return () => server.close();
}
