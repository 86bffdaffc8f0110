import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { Attachment, Message, MessageQuote } from '@/api/generated';
import { Text } from '@/components/ui';
import { useSession } from '@/features/auth';
import { formatFileSize, joinMetadata, useFormatters } from '@/utils';

import { useShareAttachment } from '../../hooks/useShareAttachment';
import { RemotePhoto } from '../photos/RemotePhoto';
import type { BubbleSide } from './bubbleStyles';
import { DocumentBubble } from './DocumentBubble';
import { PhotoFrame } from './PhotoFrame';
import { TextBubble } from './TextBubble';

function QuoteBubble({ quote }: { quote: MessageQuote }): ReactElement {
  const { formatMoney, formatShortDate } = useFormatters();
  return (
    <DocumentBubble
      side="store"
      icon="document-text-outline"
      title={`Quote ${quote.number}`}
      subtitle={joinMetadata(formatMoney(quote.total), `Until ${formatShortDate(quote.expiresAt)}`)}
      onPress={() => router.push(`/quotes/${quote.id}`)}
    />
  );
}

function FileBubble({ file, side }: { file: Attachment; side: BubbleSide }): ReactElement {
  const { isDownloading, shareAttachment } = useShareAttachment(file);
  return (
    <DocumentBubble
      side={side}
      title={file.name}
      subtitle={isDownloading ? 'Downloading…' : formatFileSize(file.bytes)}
      onPress={isDownloading ? undefined : shareAttachment}
    />
  );
}

function PhotoBubble({ photo, message }: { photo: Attachment; message: Message }): ReactElement {
  const params = { customerId: message.conversationId, photoId: photo.id };
  return (
    <Pressable
      role="button"
      accessibilityLabel={`Photo ${photo.name}`}
      onPress={() => router.push({ pathname: '/chats/photo', params })}
      className="active:opacity-70"
    >
      <PhotoFrame>
        <RemotePhoto path={photo.thumbnailUrl ?? photo.url} contentFit="cover" />
      </PhotoFrame>
    </Pressable>
  );
}

interface StoredMessageViewProps {
  message: Message;
  endsGroup: boolean;
}

export function StoredMessageView({ message, endsGroup }: StoredMessageViewProps): ReactElement {
  const { formatTime } = useFormatters();
  const isOwn = message.senderId === useSession().user.id;
  const side = message.senderType === 'customer' ? 'customer' : 'store';
  const colleagueName = side === 'store' && !isOwn && message.senderName;

  return (
    <View className={`gap-1 ${side === 'store' ? 'items-end' : 'items-start'}`}>
      {message.text !== null && <TextBubble text={message.text} side={side} />}
      {message.quote && <QuoteBubble quote={message.quote} />}
      {message.attachments.map((attachment) =>
        attachment.kind === 'image' ? (
          <PhotoBubble key={attachment.id} photo={attachment} message={message} />
        ) : (
          <FileBubble key={attachment.id} file={attachment} side={side} />
        ),
      )}
      {endsGroup && (
        <Text variant="caption" tone="muted" className="pb-1">
          {joinMetadata(colleagueName, formatTime(message.sentAt), isOwn && 'Sent')}
        </Text>
      )}
    </View>
  );
}
