import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useErrorFeedback, useOfflineReason } from '@/api';
import { HeaderButton } from '@/components/layout';
import { useFeedback } from '@/components/ui';

import { useSharePdf, type DocumentKey } from '../hooks/useSharePdf';

export function SharePdfButton(documentKey: DocumentKey): ReactElement {
  const { showError } = useFeedback();
  const offlineReason = useOfflineReason('share a PDF');
  const sharePdf = useSharePdf();
  const showErrorFeedback = useErrorFeedback();
  const { mutate, isPending } = useMutation({ mutationFn: sharePdf, onError: showErrorFeedback });

  return (
    <HeaderButton
      icon="share-outline"
      accessibilityLabel="Share PDF"
      disabled={isPending}
      // A header has no room for a disabled button's reason, so a press shows it.
      onPress={() => (offlineReason ? showError(offlineReason) : mutate(documentKey))}
    />
  );
}
