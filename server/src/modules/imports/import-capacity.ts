import { sumBy } from 'es-toolkit/math';
import { ApiError } from '../../http/api-error.ts';

/** Each import holds two of the pool's connections, and at times needs a third. */
export const MAX_CONCURRENT_IMPORT_COUNT = 4;
/** Leaves room for small files beside one of the maximum size. */
const MAX_CONCURRENT_BYTES = 60 * 1024 * 1024;
const RETRY_AFTER_SECONDS = 60;

const activeImports = new Set<{ fileBytes: number }>();

/** Keeps the imports of all stores within the connections and the memory of this process. */
export async function runWithinCapacity<Result>(
  fileBytes: number,
  work: () => Promise<Result>,
): Promise<Result> {
  const activeBytes = sumBy([...activeImports], (activeImport) => activeImport.fileBytes);
  if (
    activeImports.size >= MAX_CONCURRENT_IMPORT_COUNT ||
    activeBytes + fileBytes > MAX_CONCURRENT_BYTES
  ) {
    const message = `The process is at its capacity with importCount=${activeImports.size} activeBytes=${activeBytes}`;
    throw new ApiError('rate_limited', message, {
      details: { retryAfterSeconds: RETRY_AFTER_SECONDS },
    });
  }
  const activeImport = { fileBytes };
  activeImports.add(activeImport);
  try {
    return await work();
  } finally {
    activeImports.delete(activeImport);
  }
}
