import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { createContext, useContext, useMemo, useState } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';

import { announceOnIos } from '../announcements';
import { FeedbackSnackbar, type FeedbackMessage } from './FeedbackSnackbar';
import { SetSnackbarOffsetContext } from './snackbarOffset';

export interface Feedback {
  showSuccess: (text: string) => void;
  showError: (text: string) => void;
}

const FeedbackContext = createContext<Feedback | null>(null);

export function FeedbackProvider({ children }: PropsWithChildren): ReactElement {
  const [message, setMessage] = useState<(FeedbackMessage & { id: number }) | null>(null);
  const [bottomOffset, setBottomOffset] = useState(0);

  const feedback = useMemo<Feedback>(() => {
    function showMessage(nextMessage: FeedbackMessage): void {
      setMessage((current) => ({ ...nextMessage, id: (current?.id ?? 0) + 1 }));
      announceOnIos(nextMessage.text);
    }
    return {
      showSuccess: (text) => {
        showMessage({ kind: 'success', text });
        // A device without a haptic engine rejects the call; the snackbar is sufficient there.
        impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
      },
      showError: (text) => showMessage({ kind: 'error', text }),
    };
  }, []);

  return (
    <FeedbackContext value={feedback}>
      <SetSnackbarOffsetContext value={setBottomOffset}>{children}</SetSnackbarOffsetContext>
      {message && (
        <FeedbackSnackbar
          key={message.id}
          message={message}
          bottomOffset={bottomOffset}
          onDismiss={() => setMessage(null)}
        />
      )}
    </FeedbackContext>
  );
}

export function useFeedback(): Feedback {
  const feedback = useContext(FeedbackContext);
  if (!feedback) throw new Error('useFeedback requires a UiProvider ancestor');
  return feedback;
}
