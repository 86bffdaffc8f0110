import type { FullConfig } from '@playwright/test';

import { startTestServer } from '../testServer';
import { exportWebPreview, serveWebPreview } from './webPreview';

export default async function startServers({ metadata }: FullConfig) {
  await exportWebPreview();
  const stopWebPreview = await serveWebPreview();
  const stopTestServer = await startTestServer({ hasDemoStore: metadata.hasDemoStore });

  return async () => {
    stopWebPreview();
    await stopTestServer();
  };
}
