import { startTestServer } from '../testServer';

declare global {
  var stopTestServer: () => Promise<void>;
}

export default async function startServer() {
  globalThis.stopTestServer = await startTestServer();
}
