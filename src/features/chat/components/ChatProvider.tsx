import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';

import { useIsOnline } from '@/api';
import { requireSession } from '@/api/accessToken';
import { useRealtimeConnection } from '@/features/realtime';
import { useServices } from '@/services';

import { ChatRuntimeContext, createChatRuntime } from '../chatRuntime';
import { useChatEvents } from '../hooks/useChatEvents';

/** Renders `children` once the user's drafts and unsent messages are restored. */
export function ChatProvider({ children }: PropsWithChildren): ReactElement {
  const queryClient = useQueryClient();
  const connection = useRealtimeConnection();
  const { uploader } = useServices();
  const isOnline = useIsOnline();
  const [runtime] = useState(() =>
    createChatRuntime({ session: requireSession(), queryClient, connection, uploader }),
  );
  const [isRestored, setIsRestored] = useState(false);
  useChatEvents(runtime.outbox);

  useEffect(() => {
    void runtime.restoreState().then(() => setIsRestored(true));
  }, [runtime]);

  useEffect(
    () => (isOnline ? () => runtime.outbox.abortAttempts() : undefined),
    [isOnline, runtime],
  );

  return <ChatRuntimeContext value={runtime}>{isRestored && children}</ChatRuntimeContext>;
}
