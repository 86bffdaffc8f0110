import { z } from 'zod';

import type { Session } from '@/api';

import { localFileSchema } from '../attachmentRules';
import { createPersistedStore, type PersistedStore } from './createPersistedStore';

const draftSchema = z.object({ text: z.string(), files: z.array(localFileSchema) });

export type Draft = z.infer<typeof draftSchema>;
/** Drafts by conversation id. */
export type DraftStore = PersistedStore<Record<string, Draft>>;

export const EMPTY_DRAFT: Draft = { text: '', files: [] };

export function createDraftStore(session: Session): DraftStore {
  const schema = z.record(z.string(), draftSchema);
  return createPersistedStore(session, { name: 'chat-drafts', schema, initialState: {} });
}

export function hasContent({ text, files }: Draft): boolean {
  return text.trim() !== '' || files.length > 0;
}

export function getDraft(store: DraftStore, conversationId: string): Draft {
  return store.getState()[conversationId] ?? EMPTY_DRAFT;
}

export function updateDraft(
  store: DraftStore,
  conversationId: string,
  changes: Partial<Draft>,
): void {
  const { [conversationId]: currentDraft = EMPTY_DRAFT, ...otherDrafts } = store.getState();
  const draft = { ...currentDraft, ...changes };
  const isEmpty = draft.text === '' && draft.files.length === 0;
  store.setState(isEmpty ? otherDrafts : { ...otherDrafts, [conversationId]: draft }, true);
}
