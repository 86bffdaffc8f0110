import { describe, expect, it } from 'vitest';
import {
  buildMessage,
  listMessages,
  postMedia,
  sendOwnerMessage,
} from '../../../tests/support/chat-factories.ts';
import { createCustomer, readBody } from '../../../tests/support/factories.ts';
import {
  createTestPortal,
  getLinksPath,
  openPortal,
  setPortalEnabled,
} from '../../../tests/support/portal-factories.ts';
import { emitMessage, waitForEvent } from '../../../tests/support/sockets.ts';
import { PORTAL_RATE_LIMITS } from './portal-rate-limits.ts';

describe("the portal's chat", () => {
  it('sends a message with an attachment as the customer', async () => {
    const portal = await createTestPortal();
    const { store, customer } = portal;
    const attachmentIds = [(await readBody(portal.postMedia())).id];

    await emitMessage(await portal.connectChat(), buildMessage(customer, { attachmentIds }));

    expect((await listMessages(store, customer)).items).toMatchObject([
      { senderType: 'customer', text: 'Hello', attachments: [{ name: 'a.txt' }] },
    ]);
  });

  it("delivers only the customer's own conversation", async () => {
    const { store, customer, browser, connectChat } = await createTestPortal();
    const firstMessage = waitForEvent(await connectChat(), 'message:new');

    await sendOwnerMessage(store, await createCustomer(store), { text: 'For another' });
    await sendOwnerMessage(store, customer, { text: 'For you' });

    expect(await firstMessage).toMatchObject({ text: 'For you' });
    expect((await readBody(browser.get('/messages'))).items).toMatchObject([{ text: 'For you' }]);
  });

  it("rejects a message for another customer's conversation", async () => {
    const { store, connectChat } = await createTestPortal();

    const state = await emitMessage(await connectChat(), buildMessage(await createCustomer(store)));

    expect(state).toMatchObject({ state: 'failed', error: { code: 'not_found' } });
  });

  it("serves an attachment only to its conversation's customer", async () => {
    const { store, customer, browser } = await createTestPortal();
    const other = await openPortal(store, await createCustomer(store));
    const { id, url } = await readBody(postMedia(store.owner));
    await sendOwnerMessage(store, customer, { attachmentIds: [id] });

    expect((await browser.get(url)).status).toBe(200);
    expect((await other.browser.get(url)).status).toBe(404);
  });

  it('disconnects when the links are revoked', async () => {
    const { store, customer, connectChat } = await createTestPortal();
    const reason = waitForEvent(await connectChat(), 'disconnect');

    await store.staff.delete(getLinksPath(customer));

    expect(await reason).toBe('io server disconnect');
  });

  it('disconnects when the portal is disabled', async () => {
    const { store, connectChat } = await createTestPortal();
    const reason = waitForEvent(await connectChat(), 'disconnect');

    await setPortalEnabled(store, false);

    expect(await reason).toBe('io server disconnect');
  });

  it("limits the rate of a customer's messages across their links", async () => {
    const { store, customer, connectChat } = await createTestPortal();
    const { maxEventCount } = PORTAL_RATE_LIMITS.portal_message;
    const socket = await connectChat();
    for (let count = 0; count < maxEventCount; count++) {
      await emitMessage(socket, buildMessage(customer));
    }
    const secondSocket = await (await openPortal(store, customer)).connectChat();

    const state = await emitMessage(secondSocket, buildMessage(customer));

    expect(state).toMatchObject({ state: 'failed', error: { code: 'rate_limited' } });
    expect((await listMessages(store, customer)).items[0].sequence).toBe(maxEventCount);
  });

  it("limits the rate of one customer's uploads", async () => {
    const portal = await createTestPortal();
    const other = await openPortal(portal.store, await createCustomer(portal.store));
    for (let count = 0; count < PORTAL_RATE_LIMITS.portal_upload.maxEventCount; count++) {
      await readBody(portal.postMedia());
    }

    expect((await portal.postMedia()).status).toBe(429);
    expect((await other.postMedia()).status).toBe(201);
  });
});
