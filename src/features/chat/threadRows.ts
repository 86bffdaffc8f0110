import type { Message } from '@/api/generated';
import type { Formatters } from '@/utils';

import type { OutgoingMessage } from './sending/outgoingMessage';

const MAX_GROUP_GAP_MS = 5 * 60_000;

type RowContent =
  /** `endsGroup`: the last of one sender's consecutive messages, which shows their time. */
  | { kind: 'stored'; message: Message; endsGroup: boolean }
  | { kind: 'outgoing'; message: OutgoingMessage };

/** `separatorDate` is set on the first message of each day. */
export type ThreadRow = RowContent & { separatorDate: string | null };

function getInstant(row: RowContent): string {
  return row.kind === 'stored' ? row.message.sentAt : row.message.createdAt;
}

/** Returns rows from newest to oldest. Unconfirmed messages always come first. */
export function buildThreadRows(
  messages: Message[],
  outgoingMessages: OutgoingMessage[],
  toCalendarDate: Formatters['toCalendarDate'],
): ThreadRow[] {
  function isSameGroup(message: Message, newerMessage: Message | undefined): boolean {
    return (
      newerMessage?.senderId === message.senderId &&
      Date.parse(newerMessage.sentAt) - Date.parse(message.sentAt) <= MAX_GROUP_GAP_MS &&
      toCalendarDate(newerMessage.sentAt) === toCalendarDate(message.sentAt)
    );
  }

  const rows: RowContent[] = [
    ...outgoingMessages.map((message) => ({ kind: 'outgoing' as const, message })).reverse(),
    ...messages.map((message, index) => ({
      kind: 'stored' as const,
      message,
      endsGroup: !isSameGroup(message, messages[index - 1]),
    })),
  ];
  const dates = rows.map((row) => toCalendarDate(getInstant(row)));

  return rows.map((row, index) => {
    const [date = '', olderDate = ''] = dates.slice(index, index + 2);
    return { ...row, separatorDate: date > olderDate ? date : null };
  });
}
