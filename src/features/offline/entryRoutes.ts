import type { Href } from 'expo-router';

import type { EntryKind } from './queue/queueEntry';

export function getEntryHref(id: string): Href {
  return `/unsent/${id}`;
}

export function getRecordHref(kind: EntryKind, id: string): Href {
  return `/${kind}s/${id}`;
}

export function getEditorHref(kind: EntryKind, id: string): Href {
  return `/${kind}s/new?entryId=${id}`;
}
