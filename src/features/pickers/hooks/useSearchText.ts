import { useState } from 'react';

import { useDebouncedValue } from '@/hooks';

export interface SearchText {
  /** The props of a `SearchField`. */
  fieldProps: { value: string; onChangeText: (text: string) => void };
  /** Trimmed and debounced. Undefined as soon as the field is empty. */
  query: string | undefined;
}

export function useSearchText(initialText = ''): SearchText {
  const [text, setText] = useState(initialText);
  const trimmedText = text.trim();
  const debouncedText = useDebouncedValue(trimmedText);
  return {
    fieldProps: { value: text, onChangeText: setText },
    query: (trimmedText && debouncedText) || undefined,
  };
}
