import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';

import { navigateBack } from '@/features/navigation';

type OpenPicker<Choice> = (params?: Record<string, string>) => Promise<Choice | null>;

/** Connects a picker route to its caller, since route parameters cannot carry a result back. */
export interface Picker<Choice> {
  /** For the caller. The promise resolves to null when the picker is closed without a choice. */
  useOpen: () => OpenPicker<Choice>;
  /** For the picker's screen. */
  useRequest: () => { requestId: string; submitChoice: (choice: Choice) => void };
  /** For an editor that the picker opened: closes both. */
  submitChoiceFromEditor: (requestId: string, choice: Choice) => void;
}

export function createPicker<Choice>(pathname: `/pick-${string}`): Picker<Choice> {
  const resolvers = new Map<string, (choice: Choice | null) => void>();

  function resolveRequest(requestId: string, choice: Choice | null): void {
    resolvers.get(requestId)?.(choice);
    resolvers.delete(requestId);
  }

  function useOpen(): OpenPicker<Choice> {
    const isOpenRef = useRef(false);
    return useCallback(async (params) => {
      // A double tap must not stack two pickers.
      if (isOpenRef.current) return null;
      isOpenRef.current = true;
      const requestId = randomUUID();
      Keyboard.dismiss();
      router.push({ pathname, params: { ...params, requestId } });
      const choice = await new Promise<Choice | null>((resolve) =>
        resolvers.set(requestId, resolve),
      );
      isOpenRef.current = false;
      return choice;
    }, []);
  }

  function useRequest(): ReturnType<Picker<Choice>['useRequest']> {
    const { requestId = '' } = useLocalSearchParams<{ requestId?: string }>();
    const hasChosenRef = useRef(false);
    useEffect(() => () => resolveRequest(requestId, null), [requestId]);

    function submitChoice(choice: Choice): void {
      // A double tap must not also close the caller.
      if (hasChosenRef.current) return;
      hasChosenRef.current = true;
      navigateBack();
      resolveRequest(requestId, choice);
    }
    return { requestId, submitChoice };
  }

  function submitChoiceFromEditor(requestId: string, choice: Choice): void {
    if (!resolvers.has(requestId)) return;
    router.dismiss(2);
    resolveRequest(requestId, choice);
  }

  return { useOpen, useRequest, submitChoiceFromEditor };
}
