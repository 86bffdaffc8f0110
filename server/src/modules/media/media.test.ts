import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, utimes, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import path from 'node:path';
import { expect, test } from 'vitest';
import { postMedia, sendOwnerMessage } from '../../../tests/support/chat-factories.ts';
import { createCustomer, readBody } from '../../../tests/support/factories.ts';
import { createSmallImage } from '../../../tests/support/photos.ts';
import { createTestStore } from '../../../tests/support/test-store.ts';
import { deleteUnsentMedia } from './delete-unsent-media.ts';
import { getIncomingDirectory } from './media-files.ts';
import { getDownloadableMedia } from './send-media.ts';

const TWENTY_MEGABYTES = 20 * 1024 * 1024;

/** Creates a store whose server has a media directory of its own. */
async function createMediaStore(options = {}) {
  const store = await createTestStore(options);
  const { configuration } = store.dependencies;
  const mediaDirectory = await mkdtemp(path.join(configuration.mediaDirectory, 'test-'));
  store.dependencies.configuration = { ...configuration, mediaDirectory };

  async function listFiles() {
    const entries = await readdir(mediaDirectory, { recursive: true, withFileTypes: true });
    return entries
      .filter((entry) => entry.isFile())
      .map((entry) => path.relative(mediaDirectory, path.join(entry.parentPath, entry.name)));
  }
  return { ...store, mediaDirectory, listFiles };
}

test("a file is stored under its store's directory, and a colleague downloads it unchanged", async () => {
  const store = await createMediaStore();
  const content = Buffer.from('%PDF-1.7 data sheet');

  const { body: attachment } = await postMedia(store.staff, content, 'Łódź 100%.pdf').expect(201);

  expect(attachment).toMatchObject({ kind: 'file', name: 'Łódź 100%.pdf', bytes: content.length });
  expect(await store.listFiles()).toEqual([path.join(store.id, attachment.id)]);
  expect(await readBody(store.finance.get(attachment.url))).toEqual(content);
});

test('a file of exactly 20 MB is accepted', async () => {
  const { owner } = await createMediaStore();

  const attachment = await readBody(postMedia(owner, Buffer.alloc(TWENTY_MEGABYTES)));

  expect(attachment.bytes).toBe(TWENTY_MEGABYTES);
});

test.each([
  ['one byte over 20 MB', TWENTY_MEGABYTES + 1, 'large.bin', 'payload_too_large'],
  ['no content', 0, 'empty.txt', 'invalid_file'],
  ['a name of 256 characters', 10, 'a'.repeat(256), 'invalid_input'],
])('an upload with %s is rejected and leaves no file', async (_description, size, name, code) => {
  const store = await createMediaStore();

  const { body } = await postMedia(store.owner, Buffer.alloc(size), name);

  expect(body.code).toBe(code);
  expect(await store.listFiles()).toEqual([]);
});

test('a body without exactly one file is invalid input', async () => {
  const { owner, listFiles } = await createMediaStore();

  await owner
    .post('/media')
    .send({ file: { path: 'package.json', size: 1 } })
    .expect(400);
  await owner.post('/media').field('file[path]', 'package.json').field('file[size]', 1).expect(400);
  await owner.post('/media').type('multipart/form-data; boundary=b').send('--b\r\nbad').expect(400);
  await postMedia(owner).attach('file', Buffer.from('second'), 'second.txt').expect(400);

  expect(await listFiles()).toEqual([]);
});

test('an interrupted upload leaves no file', async () => {
  const store = await createMediaStore();
  const upload = request(`${store.url}/media`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${store.owner.accessToken}`,
      'Content-Type': 'multipart/form-data; boundary=b',
    },
  }).on('error', () => undefined);
  upload.write('--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\npartial');
  await expect.poll(store.listFiles, { timeout: 30_000 }).toHaveLength(1);

  upload.destroy();

  await expect.poll(store.listFiles, { timeout: 30_000 }).toEqual([]);
});

test("the name defaults to the part's file name", async () => {
  const { owner } = await createMediaStore();

  const upload = owner.post('/media').attach('file', Buffer.from('text'), 'Maße.txt');

  expect((await readBody(upload)).name).toBe('Maße.txt');
});

test.each([
  ['../../notes.txt', 'notes.txt'],
  ['C:\\Users\\ada\\notes.txt', 'notes.txt'],
  ['invoice\u202Efdp.exe', 'invoicefdp.exe'],
  ['line\r\nbreak.txt', 'linebreak.txt'],
  [' ', 'file'],
])('the name %j is stored as %j', async (name, expectedName) => {
  const { owner } = await createMediaStore();

  expect((await readBody(postMedia(owner, Buffer.from('text'), name))).name).toBe(expectedName);
});

test.each([
  ['page.html', '<!doctype html><script>alert(1)</script>'],
  ['drawing.svg', '<svg xmlns="http://www.w3.org/2000/svg"><script>alert(1)</script></svg>'],
  ['photo.jpg', '<!doctype html><script>alert(1)</script>'],
])('markup named %s is served as a download, never as a page', async (name, markup) => {
  const { owner } = await createMediaStore();
  const { url } = await readBody(postMedia(owner, Buffer.from(markup), name));

  expect((await owner.get(url)).headers).toMatchObject({
    'content-type': 'application/octet-stream',
    'content-disposition': expect.stringMatching(/^attachment;/),
    'content-security-policy': "sandbox; default-src 'none'",
    'x-content-type-options': 'nosniff',
  });
});

test("a download needs the token of one of the store's users", async () => {
  const store = await createMediaStore();
  const otherStore = await createTestStore();
  const { url, thumbnailUrl } = await readBody(postMedia(store.owner, await createSmallImage()));

  for (const downloadPath of [url, thumbnailUrl]) {
    await store.anonymous.get(downloadPath).expect(401);
    await otherStore.owner.get(downloadPath).expect(404);
  }
});

test('a customer may download a file only once it is sent in their own conversation', async () => {
  const store = await createMediaStore();
  const [recipient, otherCustomer] = [await createCustomer(store), await createCustomer(store)];
  const { id } = await readBody(postMedia(store.owner));
  const requestAs = (customer: { id: string }) =>
    getDownloadableMedia(store.getContext(), { id, variant: 'full', customerId: customer.id });
  await expect(requestAs(recipient)).rejects.toMatchObject({ code: 'not_found' });

  await sendOwnerMessage(store, recipient, { attachmentIds: [id] });

  await expect(requestAs(recipient)).resolves.toMatchObject({ id });
  await expect(requestAs(otherCustomer)).rejects.toMatchObject({ code: 'not_found' });
});

test('a file has no thumbnail', async () => {
  const { owner } = await createMediaStore();
  const { url, thumbnailUrl } = await readBody(postMedia(owner));

  expect(thumbnailUrl).toBeNull();
  await owner.get(`${url}/thumbnail`).expect(404);
});

// The job covers every store, so these tests run before the dates of all other uploads.
test('the job deletes only the uploads that stayed unsent for a day', async () => {
  const store = await createMediaStore({ now: '2001-01-01T10:00:00Z' });
  const unsent = await readBody(postMedia(store.owner, await createSmallImage()));
  const sent = await readBody(postMedia(store.owner));
  await sendOwnerMessage(store, await createCustomer(store), { attachmentIds: [sent.id] });
  store.setNow('2001-01-01T10:02:00Z');
  const recent = await readBody(postMedia(store.owner));

  store.setNow('2001-01-02T10:01:00Z');
  await deleteUnsentMedia(store.getContext(), store.mediaDirectory);

  await store.owner.get(unsent.url).expect(404);
  const fileNames = (await store.listFiles()).map((filePath) => path.basename(filePath));
  expect(fileNames.sort()).toEqual([sent.id, recent.id].sort());
});

test('the job removes the temporary file that a killed process left', async () => {
  const store = await createMediaStore({ now: '2001-01-02T10:01:00Z' });
  const directory = getIncomingDirectory(store.mediaDirectory);
  const [abandonedPath, activePath] = [path.join(directory, 'old'), path.join(directory, 'new')];
  await mkdir(directory);
  await writeFile(activePath, 'partial');
  await writeFile(abandonedPath, 'partial');
  await utimes(abandonedPath, 0, new Date('2001-01-01T10:00:00Z'));

  await deleteUnsentMedia(store.getContext(), store.mediaDirectory);

  expect([existsSync(abandonedPath), existsSync(activePath)]).toEqual([false, true]);
});
