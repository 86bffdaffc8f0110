import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';

import { toApiError, type UploadOptions } from '@/api';
import type { Attachment, NewMessage } from '@/api/generated';

import { describeSendFailure } from './describeSendFailure';
import type { Draft } from './drafts';
import type { OutgoingMessage } from './outgoingMessage';

interface Transport {
  uploadFile: (options: UploadOptions) => Promise<Attachment>;
  deliverMessage: (message: NewMessage, signal: AbortSignal) => Promise<void>;
}

/** Holds and sends a user's unconfirmed messages, whichever screen is open. */
export class Outbox {
  /** The uploaded fraction by message id. It changes too often to be stored with the messages. */
  readonly progress = createStore<Record<string, number>>(() => ({}));
  private readonly attempts = new Map<string, AbortController>();

  constructor(
    readonly messages: StoreApi<OutgoingMessage[]>,
    private readonly transport: Transport,
  ) {}

  sendDraft(conversationId: string, { text, files }: Draft): void {
    const message: OutgoingMessage = {
      id: randomUUID(),
      conversationId,
      text: text.trim(),
      files,
      createdAt: new Date().toISOString(),
      state: 'sending',
    };
    this.messages.setState((messages) => [...messages, message], true);
    void this.sendMessage(message.id);
  }

  /** Every attempt has the same id, so a retry never duplicates the message. */
  async sendMessage(id: string): Promise<void> {
    const message = this.findMessage(id);
    if (!message || this.attempts.has(id)) return;
    const attempt = new AbortController();
    this.attempts.set(id, attempt);
    this.updateMessage(id, { state: 'sending', failureReason: undefined });

    try {
      await this.transmitMessage(message, attempt.signal);
      this.removeMessage(id);
    } catch (error) {
      const failureReason = attempt.signal.aborted
        ? undefined
        : describeSendFailure(toApiError(error), this.findMessage(id) ?? message);
      this.updateMessage(id, { state: 'failed', failureReason });
    } finally {
      this.attempts.delete(id);
    }
  }

  removeMessage(id: string): void {
    if (!this.findMessage(id)) return;
    this.abortAttempt(id);
    this.messages.setState((messages) => messages.filter((message) => message.id !== id), true);
  }

  /** The message stays in the outbox, as failed. */
  abortAttempt(id: string): void {
    this.attempts.get(id)?.abort();
  }

  abortAttempts(): void {
    this.attempts.forEach((attempt) => attempt.abort());
  }

  private async transmitMessage(message: OutgoingMessage, signal: AbortSignal): Promise<void> {
    const { id, conversationId, text } = message;
    const attachmentIds = await this.uploadFiles(message, signal);
    try {
      await this.transport.deliverMessage({ id, conversationId, text, attachmentIds }, signal);
    } catch (error) {
      // The server deletes an unsent upload after a day, so a late retry uploads it again.
      const hasEarlierUploads = message.files.some((file) => file.attachmentId);
      if (!hasEarlierUploads || toApiError(error).details.recordType !== 'upload') throw error;
      const files = message.files.map((file) => ({ ...file, attachmentId: undefined }));
      await this.transmitMessage({ ...message, files }, signal);
    }
  }

  private async uploadFiles(message: OutgoingMessage, signal: AbortSignal): Promise<string[]> {
    const totalBytes = message.files.reduce((sum, file) => sum + file.bytes, 0);
    const files = [...message.files];
    let uploadedBytes = 0;

    for (const [index, file] of message.files.entries()) {
      const onProgress = (fraction: number): void =>
        this.progress.setState({
          [message.id]: (uploadedBytes + fraction * file.bytes) / totalBytes,
        });
      if (!file.attachmentId) {
        onProgress(0);
        const attachment = await this.transport.uploadFile({ file, onProgress, signal });
        files[index] = { ...file, attachmentId: attachment.id };
        this.updateMessage(message.id, { files: [...files] });
      }
      onProgress(1);
      uploadedBytes += file.bytes;
    }
    return files.flatMap((file) => file.attachmentId ?? []);
  }

  private findMessage(id: string): OutgoingMessage | undefined {
    return this.messages.getState().find((message) => message.id === id);
  }

  private updateMessage(id: string, changes: Partial<OutgoingMessage>): void {
    this.messages.setState(
      (messages) =>
        messages.map((message) => (message.id === id ? { ...message, ...changes } : message)),
      true,
    );
  }
}
