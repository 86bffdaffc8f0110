import type { Message } from '@/api/generated';

/** Returns a customer's message for tests that have no server. */
export function buildMessage(sequence: number, overrides: Partial<Message> = {}): Message {
  return {
    id: `message-${sequence}`,
    conversationId: 'ada',
    sequence,
    senderType: 'customer',
    senderId: 'ada',
    senderName: 'Ada Tools',
    text: `Question ${sequence}`,
    attachments: [],
    quote: null,
    sentAt: '2026-10-21T15:00:00.000Z',
    state: 'sent',
    ...overrides,
  };
}
