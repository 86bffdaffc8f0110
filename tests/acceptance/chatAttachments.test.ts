import { screen, waitFor } from '@testing-library/react-native';

import { addCustomer, createTestStore, pressControl, renderApp } from '@tests/support';
import { generateCameraPhoto, getStoredMessages } from '@tests/support/chatFactories';
import { createLocalFile } from '@tests/support/localFiles';

const MEGABYTE = 1024 * 1024;

async function openThread() {
  const store = await createTestStore();
  const customer = await addCustomer(store);
  const app = await renderApp({ store, path: `/chats/${customer.id}` });

  async function attachFiles(files: ReturnType<typeof createLocalFile>[]) {
    app.services.filePicker.pickFiles.mockResolvedValue(files);
    await pressControl('Attach');
    await pressControl(/^Files/);
  }

  async function attachCameraPhoto() {
    const file = createLocalFile('IMG_0042.jpg', await generateCameraPhoto(store), 'image/jpeg');
    const photo = { ...file, width: 3024, height: 4032 };
    app.services.filePicker.pickPhotos.mockResolvedValue({ status: 'picked', photos: [photo] });
    await pressControl('Attach');
    await pressControl(/^Photos/);
    return photo;
  }

  return { store, customer, app, ...app.services, attachFiles, attachCameraPhoto };
}

test('check 10: a 3 MB photo shows as sending, then sent, and the customer receives it', async () => {
  const { store, customer, uploader, imageCompressor, attachCameraPhoto } = await openThread();
  const { upload } = uploader;
  let resumeUpload = () => {};
  jest.spyOn(uploader, 'upload').mockImplementation(async (request) => {
    request.onProgress?.(0.62);
    await new Promise<void>((resolve) => (resumeUpload = resolve));
    return upload(request);
  });

  const photo = await attachCameraPhoto();
  await pressControl('Send');

  expect(await screen.findByText('Sending 62%')).toBeVisible();
  resumeUpload();
  expect(await screen.findByText(/· Sent$/)).toBeVisible();
  expect(photo.bytes / MEGABYTE).toBeCloseTo(3, 0);
  expect(imageCompressor.compress).toHaveBeenCalledWith(photo);
  expect(await getStoredMessages(store, customer)).toMatchObject([
    { attachments: [{ kind: 'image', name: 'IMG_0042.jpg', width: 1536, height: 2048 }] },
  ]);
});

test('a sent photo opens full screen, from where it can be shared', async () => {
  const { store, customer, sharing, attachCameraPhoto } = await openThread();
  await attachCameraPhoto();
  await pressControl('Send');

  await pressControl('Photo IMG_0042.jpg');
  await pressControl('Share photo');

  const [message] = await getStoredMessages(store, customer);
  await waitFor(() =>
    expect(sharing.shareDownload).toHaveBeenCalledWith({
      url: store.serverUrl + message?.attachments[0]?.url,
      headers: { Authorization: expect.stringMatching(/^Bearer ./) },
      fileName: 'IMG_0042.jpg',
    }),
  );
});

test('a dropped upload fails, survives a restart, and is sent once by Retry', async () => {
  const { store, customer, app, uploader, attachFiles } = await openThread();
  jest.spyOn(uploader, 'upload').mockRejectedValueOnce(new Error('Connection reset'));
  await attachFiles([createLocalFile('sizes.txt')]);
  await pressControl('Send');
  await screen.findByText('Not sent');

  await app.restart(`/chats/${customer.id}`);
  await pressControl('Retry');

  expect(await screen.findByText(/· Sent$/)).toBeVisible();
  expect(await getStoredMessages(store, customer)).toMatchObject([
    { attachments: [{ kind: 'file', name: 'sizes.txt' }] },
  ]);
});

test('a photo that the server refuses fails with the reason, and can be deleted', async () => {
  const { attachFiles } = await openThread();
  await attachFiles([
    createLocalFile('broken.jpg', Buffer.from('ffd8ffe000', 'hex'), 'image/jpeg'),
  ]);
  await pressControl('Send');

  expect(await screen.findByText(/An attachment is damaged/)).toBeVisible();
  await pressControl('Delete');
  await pressControl('Delete message');

  expect(await screen.findByText('No messages yet')).toBeVisible();
});

test('a file over 20 MB is left out by name, and the others stay attached', async () => {
  const { attachFiles } = await openThread();

  await attachFiles([
    { ...createLocalFile('catalogue.pdf'), bytes: 20 * MEGABYTE + 1 },
    { ...createLocalFile('manual.pdf'), bytes: 20 * MEGABYTE },
  ]);

  expect(await screen.findByText('"catalogue.pdf" is over the 20 MB limit.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Remove/ })).toHaveAccessibleName('Remove manual.pdf');
});

test('a sixth attachment is left out', async () => {
  const { attachFiles } = await openThread();

  await attachFiles(Array.from({ length: 6 }, (_, index) => createLocalFile(`page-${index}.txt`)));

  expect(await screen.findByText('A message can have up to 5 attachments.')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Remove/ })).toHaveLength(5);
});

test('a denied camera permission offers the file picker', async () => {
  const { filePicker } = await openThread();
  filePicker.pickPhotos.mockResolvedValue({ status: 'denied' });
  filePicker.pickFiles.mockResolvedValue([createLocalFile('sizes.txt')]);

  await pressControl('Attach');
  await pressControl(/^Camera/);
  await pressControl('Choose a file');

  expect(await screen.findByRole('button', { name: 'Remove sizes.txt' })).toBeVisible();
});

test('a HEIC from the file picker is converted on the phone and arrives as an upright JPEG', async () => {
  const { store, customer, imageCompressor, attachFiles } = await openThread();
  const jpeg = createLocalFile('IMG_7.jpg', await generateCameraPhoto(store), 'image/jpeg');
  imageCompressor.compress.mockResolvedValue(jpeg);

  await attachFiles([createLocalFile('IMG_7.HEIC', Buffer.from('HEIC'), 'image/heic')]);
  await pressControl('Send');

  await screen.findByText(/· Sent$/);
  expect(await getStoredMessages(store, customer)).toMatchObject([
    { attachments: [{ name: 'IMG_7.jpg', width: 1536, height: 2048 }] },
  ]);
});
