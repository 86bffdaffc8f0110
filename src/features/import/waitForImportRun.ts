import { getImport } from '@/api/generated';

export const POLL_INTERVAL_MS = 1000;

/** Resolves when the run `id` has finished, its status cannot be read, or `signal` is aborted. */
export async function waitForImportRun(id: string, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    const { data } = await getImport({ path: { id }, signal, throwOnError: false });
    if (data?.status !== 'running') return;
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}
