import { describe, expect, it } from 'vitest';
import { listMessages } from '../../../tests/support/chat-factories.ts';
import { readBody } from '../../../tests/support/factories.ts';
import { createTestPortal } from '../../../tests/support/portal-factories.ts';
import {
  buildQuoteInput,
  createQuote,
  getQuote,
  requestQuoteAction,
} from '../../../tests/support/quote-factories.ts';

async function createPortalWithSentQuote() {
  const portal = await createTestPortal();
  const { store, customerId } = portal;
  const quote = await createQuote(store, { customerId, expiresAt: '2026-10-23' }, ['send']);

  async function raisePrice() {
    const input = await buildQuoteInput(store, { customerId, subtotal: 9900, version: 1 });
    return readBody(store.owner.put(`/api/quotes/${quote.id}`).send(input));
  }

  return { ...portal, quote, raisePrice };
}

describe('quotes in the portal', () => {
  it.each([[[]], [['cancel']]])('hides an unsent quote after the actions %j', async (actions) => {
    const { store, customerId, browser, readPage } = await createTestPortal();
    const quote = await createQuote(store, { customerId }, actions);

    expect(await readPage('/')).not.toContain(quote.number);
    expect(await readPage('/quotes')).toContain('No quotes yet');
    expect((await browser.get(`/quotes/${quote.id}`)).status).toBe(404);
  });

  it('hides an edited quote until it is sent again', async () => {
    const { store, quote, raisePrice, readPage } = await createPortalWithSentQuote();

    await raisePrice();
    expect(await readPage('/quotes')).toContain('No quotes yet');
    expect(await readPage(`/quotes/${quote.id}`)).toContain('The store may be changing it');

    await requestQuoteAction(store, quote, 'send');
    expect(await readPage(`/quotes/${quote.id}`)).toContain('Total $99.00');
  });

  it("neither shows nor accepts another customer's quote", async () => {
    const { store, browser, readPage, postAcceptance } = await createTestPortal();
    const quote = await createQuote(store, {}, ['send']);

    expect(await readPage('/quotes')).toContain('No quotes yet');
    expect((await browser.get(`/quotes/${quote.id}`)).status).toBe(404);
    expect((await postAcceptance(quote)).status).toBe(404);
  });
});

describe('accepting a quote in the portal', () => {
  it('accepts it and tells the team once, however often it is submitted', async () => {
    const { store, customer, quote, postAcceptance } = await createPortalWithSentQuote();

    const responses = await Promise.all([postAcceptance(quote), postAcceptance(quote)]);

    expect(responses.map(({ status }) => status)).toEqual([303, 303]);
    expect((await getQuote(store, quote)).status).toBe('accepted');
    expect((await listMessages(store, customer)).items).toMatchObject([
      { senderType: 'customer', text: 'Accepted quote Q-1001 for $10.00.' },
      { senderType: 'user' },
    ]);
  });

  it('does not accept a version that the customer has not read', async () => {
    const { store, quote, raisePrice, postAcceptance } = await createPortalWithSentQuote();
    await raisePrice();
    await requestQuoteAction(store, quote, 'send');

    const response = await postAcceptance(quote);

    expect(response.headers.location).toMatch(/\?changed$/);
    expect((await getQuote(store, quote)).status).toBe('sent');
  });

  it('does not accept a quote after its last day, also before the expiry job', async () => {
    const { store, quote, postAcceptance, readPage } = await createPortalWithSentQuote();
    store.setNow('2026-10-24T05:00:00Z');

    await postAcceptance(quote);

    expect((await getQuote(store, quote)).status).toBe('sent');
    expect(await readPage(`/quotes/${quote.id}`)).toContain('This quote has expired');
    expect(await readPage('/')).not.toContain(quote.number);
  });

  it('requires the version', async () => {
    const { browser, quote } = await createPortalWithSentQuote();

    expect((await browser.post(`/quotes/${quote.id}`)).status).toBe(400);
  });
});
