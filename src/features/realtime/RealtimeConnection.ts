import { getAccessToken, handleUnauthorized } from '@/api';
import { getBackoffDelayMs } from '@/api/backoff';
import { zErrorResponse } from '@/api/generated/zod.gen';
import type { RealtimeSocket } from '@/services';

import { SocketEvents } from './SocketEvents';

/** Keeps one socket open between `start` and `stop`. Its `events` outlive each socket. */
export class RealtimeConnection {
  readonly events = new SocketEvents();
  private socket: RealtimeSocket | null = null;
  private attempt: AbortController | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(private readonly openSocket: (accessToken: string) => RealtimeSocket) {}

  getConnectedSocket(): RealtimeSocket | null {
    return this.socket?.connected ? this.socket : null;
  }

  /** Connects at once, unless connected. */
  start(): void {
    if (!this.getConnectedSocket()) void this.connectSocket();
  }

  /** Replaces a socket that has stopped answering. Does nothing after `stop`. */
  restart(): void {
    if (this.attempt) void this.connectSocket();
  }

  stop(): void {
    this.attempt?.abort();
    this.attempt = null;
    clearTimeout(this.retryTimer);
    this.socket?.off().offAny().disconnect();
    this.socket = null;
  }

  private async connectSocket(): Promise<void> {
    this.stop();
    this.attempt = new AbortController();
    const { signal } = this.attempt;
    const accessToken = await getAccessToken().catch(() => null);
    if (signal.aborted) return;
    if (accessToken === null) return this.scheduleRetry();

    this.socket = this.openSocket(accessToken)
      .onAny((name: string, payload: unknown) => this.events.dispatch(name, payload))
      .on('connect', () => {
        this.failureCount = 0;
        this.events.dispatch('connect');
      })
      .on('disconnect', () => this.scheduleRetry())
      .on('connect_error', (error) => {
        if (isUnauthenticated(error)) void handleUnauthorized(accessToken);
        this.scheduleRetry();
      });
  }

  private scheduleRetry(): void {
    clearTimeout(this.retryTimer);
    const delayMs = getBackoffDelayMs(this.failureCount++);
    this.retryTimer = setTimeout(() => void this.connectSocket(), delayMs);
  }
}

function isUnauthenticated(error: Error): boolean {
  return 'data' in error && zErrorResponse.safeParse(error.data).data?.code === 'unauthenticated';
}
