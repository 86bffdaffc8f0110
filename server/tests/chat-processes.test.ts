import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import type { Socket } from 'socket.io-client';
import supertest from 'supertest';
import { beforeAll, expect, inject, onTestFinished, test } from 'vitest';
import { buildServer, startServerProcess } from '../benchmarks/support/server-process.ts';
import { createTemporaryDatabase } from '../dev/databases.ts';
import { createSampleStore } from '../dev/sample-store.ts';
import { readConfiguration } from '../src/configuration.ts';
import { connectDatabase } from '../src/db/database.ts';
import { createLogger } from '../src/logger.ts';
import { createSession } from '../src/modules/auth/sessions.ts';
import type { Message, MessageState } from '../src/modules/chat/schemas.ts';
import { createCustomer } from '../src/modules/customers/create-customer.ts';
import { buildMessage } from './support/chat-factories.ts';
import { readBody } from './support/factories.ts';
import { connectSocket, waitForEvent } from './support/sockets.ts';

const POLL_OPTIONS = { timeout: 60_000 };

beforeAll(buildServer, 180_000);

/** Creates a database of its own with one conversation, for real server processes. */
async function setUpCluster() {
  const temporaryDatabase = await createTemporaryDatabase();
  const database = await connectDatabase(temporaryDatabase.url, createLogger('error'));
  onTestFinished(() => database.$client.end().then(temporaryDatabase.drop));

  const context = { database, now: new Date() };
  const { store, users } = await createSampleStore(context);
  const { accessToken } = await createSession(context, users.staff);
  const customer = await createCustomer(
    { ...context, store, user: users.staff },
    { id: randomUUID(), name: 'Ada Tools', email: 'ada@example.com' },
  );

  async function startProcess(port = '0') {
    const environment = {
      ...inject('environment'),
      DATABASE_URL: temporaryDatabase.url,
      PORT: port,
    };
    const server = await startServerProcess(readConfiguration(environment));
    onTestFinished(() => server.stop('SIGKILL'));
    return server;
  }
  return { database, accessToken, customer, startProcess };
}

/** Follows the client's side of the protocol: fetches by last id after a reconnection or a gap. */
async function connectReceiver(url: string, accessToken: string, conversationId: string) {
  const socket = await connectSocket(url, accessToken);
  const messages: Message[] = [];
  const liveSequences: number[] = [];
  let lastTask = Promise.resolve();

  async function fetchMissedMessages(cursor?: string): Promise<void> {
    const { items, nextCursor } = await readBody(
      supertest(url)
        .get(`/api/conversations/${conversationId}/messages`)
        .query({ afterId: messages.at(-1)?.id, cursor })
        .auth(accessToken, { type: 'bearer' })
        .retry(5),
    );
    if (nextCursor) await fetchMissedMessages(nextCursor);
    messages.push(...items.reverse());
  }

  async function receiveMessage(message: Message) {
    if (message.sequence === messages.length + 1) messages.push(message);
    else if (message.sequence > messages.length) await fetchMissedMessages();
  }

  socket.on('connect', () => {
    lastTask = lastTask.then(() => fetchMissedMessages());
  });
  socket.on('message:new', (message) => {
    liveSequences.push(message.sequence);
    lastTask = lastTask.then(() => receiveMessage(message));
  });
  return { socket, liveSequences, getTexts: () => messages.map((message) => message.text) };
}

/** Emits `message` again after a reconnection or a failure, until the server confirms it. */
function sendUntilConfirmed(socket: Socket, message: { id: string }) {
  function emitMessage() {
    if (socket.connected) socket.emit('message:send', message);
  }

  return new Promise<void>((resolve) => {
    socket
      .on('connect', emitMessage)
      .on('message:state', function handleState(state: MessageState) {
        if (state.id !== message.id) return;
        if (state.state === 'failed') {
          emitMessage();
          return;
        }
        socket.off('connect', emitMessage).off('message:state', handleState);
        resolve();
      });
    emitMessage();
  });
}

test('with two processes, one killed halfway, 1,000 messages arrive once each and in order', async () => {
  const { accessToken, customer, startProcess } = await setUpCluster();
  const [stableServer, killedServer] = [await startProcess(), await startProcess()];
  const stableClient = await connectReceiver(stableServer.url, accessToken, customer.id);
  const interruptedClient = await connectReceiver(killedServer.url, accessToken, customer.id);
  const texts = Array.from({ length: 1000 }, (_, index) => `Message ${index}`);

  async function sendTexts(
    start: number,
    end: number,
    clients = [interruptedClient, stableClient],
  ) {
    for (const [index, text] of texts.slice(start, end).entries()) {
      const { socket } = clients[index % clients.length] ?? stableClient;
      await sendUntilConfirmed(socket, buildMessage(customer, { text }));
    }
  }

  await sendTexts(0, 500);
  // The process dies after storing this message, which its sender then retries.
  const retriedMessage = buildMessage(customer, { text: texts[500] });
  interruptedClient.socket.emit('message:send', retriedMessage);
  await expect.poll(stableClient.getTexts, POLL_OPTIONS).toHaveLength(501);
  await killedServer.stop('SIGKILL');
  await sendTexts(501, 600, [stableClient]);
  await startProcess(new URL(killedServer.url).port);
  await sendUntilConfirmed(interruptedClient.socket, retriedMessage);
  await sendTexts(600, 1000);

  await expect.poll(stableClient.getTexts, POLL_OPTIONS).toEqual(texts);
  await expect.poll(interruptedClient.getTexts, POLL_OPTIONS).toEqual(texts);
  expect(stableClient.liveSequences).toEqual(texts.map((_text, index) => index + 1));
}, 300_000);

test('a process keeps delivering after losing its database connections, and then stops cleanly', async () => {
  const { database, accessToken, customer, startProcess } = await setUpCluster();
  const [sendingServer, receivingServer] = [await startProcess(), await startProcess()];
  const sender = await connectSocket(sendingServer.url, accessToken);
  const receiver = await connectReceiver(receivingServer.url, accessToken, customer.id);
  const sentTexts: string[] = [];
  let relayedStateCount = 0;
  receiver.socket.on('message:state', () => relayedStateCount++);

  async function sendAndCountRelayedStates() {
    const text = `Message ${sentTexts.length}`;
    sentTexts.push(text);
    await sendUntilConfirmed(sender, buildMessage(customer, { text }));
    return relayedStateCount;
  }

  // Two rounds would exhaust the adapter's pool if a lost connection stayed checked out.
  for (let round = 0; round < 2; round++) {
    const reconnection = waitForEvent(receiver.socket, 'connect');
    await database.execute(sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid()`);
    await reconnection;
    relayedStateCount = 0;
    await expect.poll(sendAndCountRelayedStates, POLL_OPTIONS).toBeGreaterThan(0);
  }

  await expect.poll(receiver.getTexts, POLL_OPTIONS).toEqual(sentTexts);
  expect([sendingServer.hasExited(), receivingServer.hasExited()]).toEqual([false, false]);
  await receivingServer.stop('SIGTERM');
}, 180_000);
