import type { ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { Icon, Spinner, Text } from '@/components/ui';
import type { LocalFile } from '@/services';
import { formatFileSize } from '@/utils';

import { isPhoto } from '../../attachmentRules';
import { LocalPhoto } from '../photos/LocalPhoto';

const TILE_CLASS_NAME =
  'min-h-[72px] min-w-[72px] justify-center overflow-hidden rounded-control border border-border bg-surface-muted';

function AttachmentTile({
  file,
  onRemove,
}: {
  file: LocalFile;
  onRemove: () => void;
}): ReactElement {
  return (
    <View className={TILE_CLASS_NAME}>
      {isPhoto(file) ? (
        <LocalPhoto file={file} />
      ) : (
        <View accessible className="max-w-44 py-1.5 pl-3 pr-9">
          <Text variant="metadata" weight="medium" numberOfLines={2}>
            {file.name}
          </Text>
          <Text variant="caption" tone="muted">
            {formatFileSize(file.bytes)}
          </Text>
        </View>
      )}
      <Pressable
        role="button"
        accessibilityLabel={`Remove ${file.name}`}
        onPress={onRemove}
        className="absolute right-0 top-0 h-11 w-11 items-end p-1 active:opacity-50"
      >
        <View className="h-[22px] w-[22px] items-center justify-center rounded-full bg-banner">
          <Icon name="close" size={15} tone="onPrimary" />
        </View>
      </Pressable>
    </View>
  );
}

interface AttachmentTrayProps {
  files: LocalFile[];
  isPicking: boolean;
  onChange: (files: LocalFile[]) => void;
}

/** The attachments of the message that is being written. */
export function AttachmentTray({
  files,
  isPicking,
  onChange,
}: AttachmentTrayProps): ReactElement | null {
  if (files.length === 0 && !isPicking) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-2 px-4"
    >
      {files.map((file, index) => (
        <AttachmentTile
          key={index}
          file={file}
          onRemove={() => onChange(files.filter((_file, fileIndex) => fileIndex !== index))}
        />
      ))}
      {isPicking && (
        <View className={TILE_CLASS_NAME}>
          <Spinner accessibilityLabel="Preparing attachments" />
        </View>
      )}
    </ScrollView>
  );
}
