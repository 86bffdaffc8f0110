import AsyncStorage from '@react-native-async-storage/async-storage';

import { createApiError, parseErrorResponse, RequestError } from '@/api/errors';
import { buildCustomerDraft, buildOrderDraft } from '@tests/support/queueDrafts';

import { createEntryStorage } from './entryStorage';
import { EntryLockedError, OfflineQueue } from './OfflineQueue';
import { QueueSender } from './QueueSender';

const USER = { id: 'user-1', storeId: 'store-1' };
const PRODUCT = { id: 'product-1', name: 'Carbide blade', sku: 'BLD-184' };
const RETRY_DELAY_MS = 1000;
const NETWORK_ERROR = new RequestError(createApiError('network'));

function createStatusError(status: number) {
  return new RequestError(parseErrorResponse(status, null));
}

/** Loads the stored queue, as a launch does. */
async function launchQueue(user = USER) {
  const queue = new OfflineQueue(createEntryStorage(user));
  const sendEntry = jest.fn().mockResolvedValue({});
  const canSend = jest.fn(() => true);
  const sender = new QueueSender({
    queue,
    sendEntry,
    canSend,
    getRetryDelayMs: () => RETRY_DELAY_MS,
    onEntrySent: jest.fn(),
    onRecordsCreated: jest.fn(),
  });
  await queue.loadEntries();
  sender.start();
  const getAttemptedIds = () => sendEntry.mock.calls.map(([entry]) => entry.id);
  return { queue, sender, sendEntry, canSend, getAttemptedIds };
}

async function launchWithCustomers(...ids: string[]) {
  const launch = await launchQueue();
  for (const id of ids) await launch.queue.saveDraft(id, buildCustomerDraft());
  return launch;
}

function failNextWrite() {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('storage', () => {
  it('restores entries in the order in which they were saved', async () => {
    await launchWithCustomers('c', 'a', 'b');

    const { sender, getAttemptedIds } = await launchQueue();
    await sender.replayEntries();

    expect(getAttemptedIds()).toEqual(['c', 'a', 'b']);
  });

  it.each([
    { id: 'user-2', storeId: 'store-1' },
    { id: 'user-1', storeId: 'store-2' },
  ])('hides the queue from $id of $storeId', async (otherUser) => {
    await launchWithCustomers('a');

    expect((await launchQueue(otherUser)).queue.entries).toEqual([]);
  });

  it('adds no entry when the write fails', async () => {
    const { queue } = await launchQueue();
    failNextWrite();

    await expect(queue.saveDraft('a', buildCustomerDraft())).rejects.toThrow('full');
    expect(queue.entries).toEqual([]);
  });

  it('skips an entry with another format version without deleting it', async () => {
    const key = 'queue:store-1:user-1:a';
    await AsyncStorage.setItem(key, '{"formatVersion":2}');

    expect((await launchQueue()).queue.entries).toEqual([]);
    expect(await AsyncStorage.getItem(key)).toBe('{"formatVersion":2}');
  });

  it('sends nothing until the attempt is stored', async () => {
    const { sender, sendEntry } = await launchWithCustomers('a');
    jest.spyOn(console, 'warn').mockReturnValueOnce();
    failNextWrite();

    await sender.replayEntries();
    expect(sendEntry).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);
    expect(sendEntry).toHaveBeenCalledTimes(1);
  });
});

describe('sending', () => {
  it.each([
    ['a network failure', NETWORK_ERROR],
    ['a timeout', new RequestError(createApiError('timeout'))],
    ['a 429', createStatusError(429)],
    ["a reverse proxy's 404", createStatusError(404)],
  ])('keeps the order and retries after %s', async (_name, error) => {
    const { sender, sendEntry, getAttemptedIds } = await launchWithCustomers('a', 'b');
    sendEntry.mockRejectedValueOnce(error);

    await sender.replayEntries();
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

    expect(getAttemptedIds()).toEqual(['a', 'a', 'b']);
  });

  it('continues with other entries after a 500, then retries', async () => {
    const { sender, sendEntry, getAttemptedIds } = await launchWithCustomers('a', 'b');
    sendEntry.mockRejectedValueOnce(createStatusError(500));

    await sender.replayEntries();
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

    expect(getAttemptedIds()).toEqual(['a', 'b', 'a']);
  });

  it('has no retry limit', async () => {
    const { queue, sender, sendEntry } = await launchWithCustomers('a');
    sendEntry.mockRejectedValue(NETWORK_ERROR);

    await sender.replayEntries();
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS * 100);

    expect(sendEntry).toHaveBeenCalledTimes(101);
    expect(queue.entries).toHaveLength(1);
  });

  it('blocks only the dependents of a rejected customer', async () => {
    const { queue, sender, sendEntry, getAttemptedIds } = await launchWithCustomers('rejected');
    await queue.saveDraft('dependent', buildOrderDraft({ id: 'rejected', name: 'A' }, PRODUCT));
    await queue.saveDraft('other', buildOrderDraft({ id: 'existing', name: 'B' }, PRODUCT));
    sendEntry.mockRejectedValueOnce(createStatusError(400));

    await sender.replayEntries();
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

    expect(getAttemptedIds()).toEqual(['rejected', 'other']);
    expect(queue.entries.map((entry) => entry.status)).toEqual(['rejected', 'unattempted']);
  });

  it('sends each entry once when replays overlap', async () => {
    const { sender, getAttemptedIds } = await launchWithCustomers('a', 'b');

    await Promise.all([sender.replayEntries(), sender.replayEntries(), sender.replayEntries()]);

    expect(getAttemptedIds()).toEqual(['a', 'b']);
  });

  it('leaves entries editable while offline', async () => {
    const { queue, sender, canSend } = await launchWithCustomers('a');
    canSend.mockReturnValue(false);

    await sender.replayEntries();

    expect(queue.findEntry('a')?.status).toBe('unattempted');
  });

  it('keeps the entry in flight and sends no other after a stop', async () => {
    const { sender, sendEntry, getAttemptedIds } = await launchWithCustomers('a', 'b');
    sendEntry.mockImplementationOnce(() => {
      sender.stop();
      return Promise.reject(NETWORK_ERROR);
    });

    await sender.replayEntries();
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

    expect(getAttemptedIds()).toEqual(['a']);
    const { queue } = await launchQueue();
    expect(queue.entries.map((entry) => entry.status)).toEqual(['attempted', 'unattempted']);
  });
});

describe('editing', () => {
  it('refuses to edit or discard an entry whose response was lost, also after a restart', async () => {
    const { sender, sendEntry } = await launchWithCustomers('a');
    sendEntry.mockRejectedValueOnce(NETWORK_ERROR);
    await sender.replayEntries();

    const { queue } = await launchQueue();

    await expect(queue.saveDraft('a', buildCustomerDraft('New'))).rejects.toThrow(EntryLockedError);
    await expect(queue.discardEntry('a')).rejects.toThrow(EntryLockedError);
  });

  it('accepts an identical second save of an attempted entry', async () => {
    const { queue, sender, sendEntry } = await launchWithCustomers('a');
    sendEntry.mockRejectedValueOnce(NETWORK_ERROR);
    await sender.replayEntries();

    await queue.saveDraft('a', buildCustomerDraft());

    expect(queue.entries).toMatchObject([{ id: 'a', status: 'attempted' }]);
  });

  it('keeps the id and position of an edited entry', async () => {
    const { queue } = await launchWithCustomers('a', 'b');

    await queue.saveDraft('a', buildCustomerDraft('Edited'));

    expect((await launchQueue()).queue.entries).toMatchObject([
      { id: 'a', input: { name: 'Edited' } },
      { id: 'b' },
    ]);
  });

  it('sends a held entry only after its release', async () => {
    const { queue, sender, getAttemptedIds } = await launchWithCustomers('a', 'b');
    const releaseHold = queue.holdEntry('a');

    await sender.replayEntries();
    releaseHold();
    await sender.replayEntries();

    expect(getAttemptedIds()).toEqual(['b', 'a']);
  });

  it('never sends an entry whose discard started first', async () => {
    const { queue, sender, sendEntry } = await launchWithCustomers('a');

    await Promise.all([queue.discardEntry('a'), sender.replayEntries()]);

    expect(sendEntry).not.toHaveBeenCalled();
  });
});
