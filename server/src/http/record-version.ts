import { ApiError } from './api-error.ts';

/** Rejects an edit that would overwrite a change which its author has not seen. */
export function assertCurrentVersion(version: number, currentVersion: number): void {
  if (version !== currentVersion) {
    throw new ApiError(
      'stale_version',
      `version=${version} differs from currentVersion=${currentVersion}`,
      {
        details: { currentVersion },
      },
    );
  }
}
