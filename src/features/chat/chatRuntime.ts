import type { QueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';

import type { Session } from '@/api';
import type { RealtimeConnection } from '@/features/realtime';
import type { Uploader } from '@/services';

import { createPersistedStore } from './sending/createPersistedStore';
import { createDraftStore, type DraftStore } from './sending/drafts';
import { emitMessage } from './sending/emitMessage';
import { Outbox } from './sending/Outbox';
import { storedMessagesSchema } from './sending/outgoingMessage';
import { uploadFile } from './sending/uploadFile';
import { cacheMessage } from './threadCache';

/** The chat state of one sign-in, which outlives the chat screens. */
export interface ChatRuntime {
  drafts: DraftStore;
  outbox: Outbox;
  restoreState: () => Promise<unknown>;
}

interface ChatDependencies {
  session: Session;
  queryClient: QueryClient;
  connection: RealtimeConnection;
  uploader: Uploader;
}

export const ChatRuntimeContext = createContext<ChatRuntime | null>(null);

export function createChatRuntime(dependencies: ChatDependencies): ChatRuntime {
  const { session, queryClient, connection, uploader } = dependencies;
  const drafts = createDraftStore(session);
  const outgoingMessages = createPersistedStore(session, {
    name: 'chat-outbox',
    schema: storedMessagesSchema,
    initialState: [],
  });
  const outbox = new Outbox(outgoingMessages, {
    uploadFile: (options) => uploadFile(uploader, options),
    deliverMessage: async (message, signal) =>
      cacheMessage(queryClient, await emitMessage(connection, message, signal)),
  });

  return {
    drafts,
    outbox,
    restoreState: () => Promise.all([drafts.restoreState(), outgoingMessages.restoreState()]),
  };
}

export function useChatRuntime(): ChatRuntime {
  const runtime = use(ChatRuntimeContext);
  if (!runtime) throw new Error('useChatRuntime requires a ChatProvider ancestor');
  return runtime;
}
