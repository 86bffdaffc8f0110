import { z } from 'zod';

import { localFileSchema } from '../attachmentRules';

const outgoingMessageSchema = z.object({
  id: z.string(),
  conversationId: z.string(),
  text: z.string(),
  /** A file gets its `attachmentId` from its upload, which a retry then skips. */
  files: z.array(localFileSchema.extend({ attachmentId: z.string().optional() })),
  createdAt: z.string(),
  state: z.enum(['sending', 'failed']),
  /** For the user, when the cause of the failure is known. */
  failureReason: z.string().optional(),
});

/** A message that the server has not confirmed. */
export type OutgoingMessage = z.infer<typeof outgoingMessageSchema>;

/** A send that a restart interrupted counts as failed: nothing is sent later by surprise. */
export const storedMessagesSchema = z.array(
  outgoingMessageSchema.transform((message): OutgoingMessage => ({ ...message, state: 'failed' })),
);

export function hasPendingUploads({ files }: OutgoingMessage): boolean {
  return files.some((file) => file.attachmentId === undefined);
}
