import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useIsOnline } from '@/api';
import { ProgressBar, Text, TextLink, useConfirm } from '@/components/ui';
import { formatPercent } from '@/utils';

import { useChatRuntime } from '../../chatRuntime';
import { hasPendingUploads, type OutgoingMessage } from '../../sending/outgoingMessage';

interface StatusProps {
  message: OutgoingMessage;
}

// The padding keeps the links' touch targets inside the row.
const ACTION_ROW_CLASS_NAME = '-my-2 flex-row flex-wrap items-center justify-end gap-x-4 py-3';

export function SendingStatus({ message }: StatusProps): ReactElement {
  const { outbox } = useChatRuntime();
  const progress = useStore(outbox.progress, (fractionsById) => fractionsById[message.id] ?? 0);

  if (!hasPendingUploads(message)) {
    return (
      <Text variant="caption" tone="muted" className="pb-1">
        Sending…
      </Text>
    );
  }
  return (
    <>
      <ProgressBar progress={progress} accessibilityLabel="Upload" className="mt-0.5 w-56" />
      <View className={ACTION_ROW_CLASS_NAME}>
        <Text variant="caption" tone="muted">{`Sending ${formatPercent(progress)}`}</Text>
        <TextLink
          label="Stop"
          accessibilityLabel="Stop sending"
          variant="caption"
          weight="semibold"
          onPress={() => outbox.abortAttempt(message.id)}
        />
      </View>
    </>
  );
}

export function FailedStatus({ message }: StatusProps): ReactElement {
  const { outbox } = useChatRuntime();
  const isOnline = useIsOnline();
  const confirm = useConfirm();

  async function deleteMessage(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete this message?',
      message: "It will be removed from this phone, and you won't be able to retry it.",
      confirmLabel: 'Delete message',
      isDestructive: true,
    });
    if (isConfirmed) outbox.removeMessage(message.id);
  }

  return (
    <>
      <View className={ACTION_ROW_CLASS_NAME}>
        <Text role="alert" variant="caption" tone="danger">
          Not sent
        </Text>
        <TextLink label="Delete" variant="caption" tone="muted" onPress={deleteMessage} />
        <TextLink
          label="Retry"
          variant="caption"
          tone="danger"
          weight="semibold"
          disabled={!isOnline}
          onPress={() => outbox.sendMessage(message.id)}
        />
      </View>
      {message.failureReason !== undefined && (
        <Text variant="caption" tone="muted" className="max-w-[82%] pb-1 text-right">
          {message.failureReason}
        </Text>
      )}
    </>
  );
}
