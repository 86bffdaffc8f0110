import { useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useChatRuntime } from '../chatRuntime';
import { EMPTY_DRAFT, getDraft, updateDraft, type Draft } from '../sending/drafts';

export function useDraft(conversationId: string): [Draft, (changes: Partial<Draft>) => void] {
  const { drafts } = useChatRuntime();
  const draft = useStore(drafts, (draftsById) => draftsById[conversationId] ?? EMPTY_DRAFT);
  return [draft, (changes) => updateDraft(drafts, conversationId, changes)];
}

/** Moves the route's `draft` parameter into the composer, below any text that is already there. */
export function useDraftParameter(conversationId: string, suggestedText: string | undefined): void {
  const { drafts } = useChatRuntime();
  const navigation = useNavigation<{ setParams: (params: { draft: undefined }) => void }>();

  useEffect(() => {
    if (!suggestedText) return;
    const typedText = getDraft(drafts, conversationId).text.trim();
    if (!typedText.includes(suggestedText)) {
      const text = typedText ? `${typedText}\n\n${suggestedText}` : suggestedText;
      updateDraft(drafts, conversationId, { text });
    }
    navigation.setParams({ draft: undefined });
  }, [conversationId, suggestedText, drafts, navigation]);
}
