import type { KeepStateOptions } from 'react-hook-form';

/** When the record is refetched, fields that the user has not edited take its new values. */
export const KEEP_EDITS: KeepStateOptions = {
  keepDirtyValues: true,
  keepDirty: true,
  keepErrors: true,
  keepIsSubmitted: true,
};

export const STALE_VERSION_MESSAGE =
  'Someone else just changed these details. Check them, then save again.';
