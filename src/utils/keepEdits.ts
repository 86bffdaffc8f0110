import type { KeepStateOptions } from 'react-hook-form';

/** A form's `resetOptions`: after a refetch, only the unedited fields take the record's new values. */
export const KEEP_EDITS: KeepStateOptions = {
  keepDirtyValues: true,
  keepErrors: true,
  keepIsSubmitted: true,
};
