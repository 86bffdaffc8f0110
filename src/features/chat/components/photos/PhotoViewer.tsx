import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Attachment, Message } from '@/api/generated';
import { IconButton, Text } from '@/components/ui';
import { navigateBack } from '@/features/navigation';
import { useFormatters } from '@/utils';

import { useShareAttachment } from '../../hooks/useShareAttachment';
import { RemotePhoto } from './RemotePhoto';
import { ZoomableView } from './ZoomableView';

interface PhotoViewerProps {
  photo: Attachment;
  message: Message;
  onShowPrevious?: () => void;
  onShowNext?: () => void;
}

export function PhotoViewer({
  photo,
  message,
  onShowPrevious,
  onShowNext,
}: PhotoViewerProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { formatDateTime } = useFormatters();
  const { isDownloading, shareAttachment } = useShareAttachment(photo);

  return (
    <View
      className="flex-1 bg-media-background"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <StatusBar style="light" />
      <View className="min-h-[52px] flex-row items-center gap-2 px-2">
        <IconButton
          icon="close"
          tone="onPrimary"
          accessibilityLabel="Close"
          onPress={navigateBack}
        />
        <View className="flex-1">
          <Text
            role="heading"
            variant="title"
            tone="onPrimary"
            numberOfLines={1}
            className="text-center"
          >
            {message.senderName}
          </Text>
          <Text variant="caption" tone="onPrimaryMuted" className="text-center">
            {formatDateTime(message.sentAt)}
          </Text>
        </View>
        <IconButton
          icon="share-outline"
          tone="onPrimary"
          accessibilityLabel="Share photo"
          disabled={isDownloading}
          onPress={shareAttachment}
        />
      </View>
      <ZoomableView key={photo.id}>
        <RemotePhoto
          path={photo.url}
          contentFit="contain"
          accessibilityLabel={photo.name}
          placeholderTone="onPrimaryMuted"
        />
      </ZoomableView>
      <View className="min-h-[52px] flex-row items-center justify-center gap-10">
        {(onShowPrevious ?? onShowNext) && (
          <>
            <IconButton
              icon="chevron-back"
              tone="onPrimary"
              accessibilityLabel="Previous photo"
              disabled={!onShowPrevious}
              onPress={() => onShowPrevious?.()}
            />
            <IconButton
              icon="chevron-forward"
              tone="onPrimary"
              accessibilityLabel="Next photo"
              disabled={!onShowNext}
              onPress={() => onShowNext?.()}
            />
          </>
        )}
      </View>
    </View>
  );
}
