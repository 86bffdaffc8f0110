import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatFileSize } from '@/utils';

import { isPhoto } from '../../attachmentRules';
import type { OutgoingMessage } from '../../sending/outgoingMessage';
import { LocalPhoto } from '../photos/LocalPhoto';
import { DocumentBubble } from './DocumentBubble';
import { FailedStatus, SendingStatus } from './OutgoingStatus';
import { PhotoFrame } from './PhotoFrame';
import { TextBubble } from './TextBubble';

export function OutgoingMessageView({ message }: { message: OutgoingMessage }): ReactElement {
  return (
    <View className="items-end gap-1">
      {message.text !== '' && <TextBubble text={message.text} side="store" />}
      {message.files.map((file, index) =>
        isPhoto(file) ? (
          <PhotoFrame key={index}>
            <LocalPhoto file={file} />
          </PhotoFrame>
        ) : (
          <DocumentBubble
            key={index}
            side="store"
            title={file.name}
            subtitle={formatFileSize(file.bytes)}
          />
        ),
      )}
      {message.state === 'sending' ? (
        <SendingStatus message={message} />
      ) : (
        <FailedStatus message={message} />
      )}
    </View>
  );
}
