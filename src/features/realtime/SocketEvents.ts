import { z } from 'zod';

import { zConversationUnread, zMessage, zMessageState } from '@/api/generated/zod.gen';

const payloadsSchema = z.object({
  connect: z.unknown(),
  'message:new': zMessage,
  'message:state': zMessageState,
  'conversation:unread': zConversationUnread,
  'records:changed': z.unknown(),
  'notifications:changed': z.unknown(),
});

type Payloads = z.infer<typeof payloadsSchema>;
export type SocketEventName = keyof Payloads;
export type SocketListener<Name extends SocketEventName> = (payload: Payloads[Name]) => unknown;

const PAYLOAD_SCHEMAS: { [Name in SocketEventName]: z.ZodType<Payloads[Name]> } =
  payloadsSchema.shape;

/** Passes a connection's events to their listeners, after validating each payload. */
export class SocketEvents {
  private readonly handlers = new Set<(name: string, payload: unknown) => void>();

  subscribe<Name extends SocketEventName>(name: Name, listener: SocketListener<Name>): () => void {
    function handleEvent(eventName: string, payload: unknown): void {
      if (eventName !== name) return;
      const result = PAYLOAD_SCHEMAS[name].safeParse(payload);
      if (result.success) listener(result.data);
      else console.warn(`Invalid payload of the socket event name=${name}`, result.error);
    }

    this.handlers.add(handleEvent);
    return () => void this.handlers.delete(handleEvent);
  }

  dispatch(name: string, payload?: unknown): void {
    for (const handleEvent of [...this.handlers]) handleEvent(name, payload);
  }
}
