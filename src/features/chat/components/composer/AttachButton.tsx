import type { ReactElement } from 'react';

import { ActionSheet, IconButton, useFeedback } from '@/components/ui';
import { useDisclosure } from '@/hooks';

import { COUNT_LIMIT_MESSAGE, MAX_ATTACHMENT_COUNT, SIZE_LIMIT_LABEL } from '../../attachmentRules';
import type { AttachmentSource } from '../../hooks/useAttachmentPicker';

interface AttachButtonProps {
  attachmentCount: number;
  disabled: boolean;
  onPick: (source: AttachmentSource) => unknown;
}

export function AttachButton({
  attachmentCount,
  disabled,
  onPick,
}: AttachButtonProps): ReactElement {
  const sheet = useDisclosure();
  const { showError } = useFeedback();
  const isFull = attachmentCount >= MAX_ATTACHMENT_COUNT;

  return (
    <>
      <IconButton
        icon="add-circle-outline"
        tone="info"
        accessibilityLabel="Attach"
        disabled={disabled}
        onPress={isFull ? () => showError(COUNT_LIMIT_MESSAGE) : sheet.open}
      />
      <ActionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        actions={[
          {
            label: 'Camera',
            description: 'Take a photo',
            icon: 'camera-outline',
            tone: 'success',
            onPress: () => onPick('camera'),
          },
          {
            label: 'Photos',
            description: `Choose up to ${MAX_ATTACHMENT_COUNT - attachmentCount} from your library`,
            icon: 'images-outline',
            tone: 'info',
            onPress: () => onPick('library'),
          },
          {
            label: 'Files',
            description: `Any kind, up to ${SIZE_LIMIT_LABEL} each`,
            icon: 'document-attach-outline',
            tone: 'accent',
            onPress: () => onPick('files'),
          },
        ]}
      />
    </>
  );
}
