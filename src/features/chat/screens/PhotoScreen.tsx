import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PhotoViewer } from '../components/photos/PhotoViewer';
import { useThread } from '../hooks/useThread';

export function PhotoScreen(): ReactElement {
  const { customerId, photoId } = useLocalSearchParams<{ customerId: string; photoId: string }>();
  const messages = useThread(customerId).data?.items ?? [];
  const entries = [...messages]
    .reverse()
    .flatMap((message) =>
      message.attachments
        .filter(({ kind }) => kind === 'image')
        .map((photo) => ({ photo, message })),
    );
  const index = entries.findIndex(({ photo }) => photo.id === photoId);
  const entry = entries[index];
  if (!entry) return <Redirect href={`/chats/${customerId}`} />;

  function createShowHandler(targetIndex: number): (() => void) | undefined {
    const target = entries[targetIndex];
    return target && (() => router.setParams({ photoId: target.photo.id }));
  }

  return (
    <PhotoViewer
      {...entry}
      onShowPrevious={createShowHandler(index - 1)}
      onShowNext={createShowHandler(index + 1)}
    />
  );
}
