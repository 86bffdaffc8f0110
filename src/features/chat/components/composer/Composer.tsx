import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useOfflineReason } from '@/api';
import { BottomBar } from '@/components/layout';
import { DisabledReason, IconButton } from '@/components/ui';

import { useChatRuntime } from '../../chatRuntime';
import { useAttachmentPicker } from '../../hooks/useAttachmentPicker';
import { useDraft } from '../../hooks/useDraft';
import { EMPTY_DRAFT, getDraft, hasContent } from '../../sending/drafts';
import { AttachButton } from './AttachButton';
import { AttachmentTray } from './AttachmentTray';
import { MessageInput } from './MessageInput';

export function Composer({ conversationId }: { conversationId: string }): ReactElement {
  const { outbox, drafts } = useChatRuntime();
  const [draft, updateDraft] = useDraft(conversationId);
  const { isPicking, pickAttachments } = useAttachmentPicker(conversationId);
  const offlineReason = useOfflineReason('send');

  function sendDraft(): void {
    // Read from the store, so that a second tap before the next render finds nothing to send.
    const currentDraft = getDraft(drafts, conversationId);
    if (hasContent(currentDraft)) outbox.sendDraft(conversationId, currentDraft);
    updateDraft(EMPTY_DRAFT);
  }

  return (
    <BottomBar>
      <View className="gap-2.5 py-2.5">
        <AttachmentTray
          files={draft.files}
          isPicking={isPicking}
          onChange={(files) => updateDraft({ files })}
        />
        <View className="gap-2 pl-2 pr-4">
          <DisabledReason reason={offlineReason} />
          <View className="flex-row items-end gap-1.5">
            <AttachButton
              attachmentCount={draft.files.length}
              disabled={isPicking}
              onPick={pickAttachments}
            />
            <MessageInput text={draft.text} onChangeText={(text) => updateDraft({ text })} />
            <IconButton
              icon="arrow-up"
              variant="filled"
              accessibilityLabel="Send"
              disabled={offlineReason !== undefined || isPicking || !hasContent(draft)}
              onPress={sendDraft}
            />
          </View>
        </View>
      </View>
    </BottomBar>
  );
}
