import { useState } from 'react';

import { useConfirm, useFeedback } from '@/components/ui';
import { useServices, type LocalFile, type PhotoSource } from '@/services';

import { addWithinLimits, isHeicPhoto, MAX_ATTACHMENT_COUNT } from '../attachmentRules';
import { useChatRuntime } from '../chatRuntime';
import { getDraft, updateDraft } from '../sending/drafts';

export type AttachmentSource = PhotoSource | 'files';

interface AttachmentPicker {
  /** True from opening a picker until its photos are compressed. */
  isPicking: boolean;
  pickAttachments: (source: AttachmentSource) => Promise<void>;
}

/** Adds photos or files to a conversation's draft. */
export function useAttachmentPicker(conversationId: string): AttachmentPicker {
  const { filePicker, imageCompressor } = useServices();
  const { drafts } = useChatRuntime();
  const { showError } = useFeedback();
  const confirm = useConfirm();
  const [isPicking, setIsPicking] = useState(false);

  async function pickFiles(): Promise<LocalFile[]> {
    const files: LocalFile[] = [];
    for (const file of await filePicker.pickFiles({ multiple: true })) {
      // The server converts every other kind of photo itself.
      const photo = isHeicPhoto(file) && { ...file, width: 0, height: 0 };
      files.push(photo ? await imageCompressor.compress(photo) : file);
    }
    return files;
  }

  async function offerFilePicker(deniedSource: PhotoSource): Promise<LocalFile[]> {
    const isAccepted = await confirm({
      title: deniedSource === 'camera' ? 'Camera access is off' : 'Photo access is off',
      message: "You can allow it in your phone's settings, or attach a file instead.",
      confirmLabel: 'Choose a file',
    });
    return isAccepted ? pickFiles() : [];
  }

  async function pickPhotos(source: PhotoSource): Promise<LocalFile[]> {
    const limit = MAX_ATTACHMENT_COUNT - getDraft(drafts, conversationId).files.length;
    const result = await filePicker.pickPhotos({ source, limit });
    if (result.status === 'cancelled') return [];
    if (result.status === 'denied') return offerFilePicker(source);

    // One at a time, because each decoded photo takes tens of megabytes.
    const files: LocalFile[] = [];
    for (const photo of result.photos) files.push(await imageCompressor.compress(photo));
    return files;
  }

  async function pickAttachments(source: AttachmentSource): Promise<void> {
    setIsPicking(true);
    try {
      const pickedFiles = await (source === 'files' ? pickFiles() : pickPhotos(source));
      const attachedFiles = getDraft(drafts, conversationId).files;
      const { files, problem } = addWithinLimits(attachedFiles, pickedFiles);
      updateDraft(drafts, conversationId, { files });
      if (problem) showError(problem);
    } catch {
      showError("Couldn't attach that. Try again, or choose something else.");
    } finally {
      setIsPicking(false);
    }
  }

  return { isPicking, pickAttachments };
}
