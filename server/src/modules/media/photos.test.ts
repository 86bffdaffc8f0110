import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createCameraPhoto } from '../../../dev/camera-photo.ts';
import { postMedia } from '../../../tests/support/chat-factories.ts';
import { readBody } from '../../../tests/support/factories.ts';
import { createSmallImage } from '../../../tests/support/photos.ts';
import { createTestStore } from '../../../tests/support/test-store.ts';

const cameraPhoto = await createCameraPhoto();

async function readPixel(image: Buffer, left: number, top: number) {
  return [...(await sharp(image).extract({ left, top, width: 1, height: 1 }).raw().toBuffer())];
}

test('a 4032×3024 JPEG with orientation 6 becomes an upright 1536×2048 JPEG without GPS data', async () => {
  const { owner } = await createTestStore();
  expect(await sharp(cameraPhoto).metadata()).toMatchObject({ orientation: 6, width: 4032 });

  const attachment = await readBody(postMedia(owner, cameraPhoto, 'IMG_0042.JPEG'));
  const photo = await readBody(owner.get(attachment.url));

  const dimensions = { width: 1536, height: 2048 };
  expect(attachment).toMatchObject({
    ...dimensions,
    kind: 'image',
    name: 'IMG_0042.jpg',
    bytes: photo.length,
  });
  const { exif, xmp, ...metadata } = await sharp(photo).metadata();
  expect(metadata).toMatchObject({ ...dimensions, format: 'jpeg' });
  expect([exif, xmp]).toEqual([undefined, undefined]);
  const red = [255, 0, 0].map((value) => expect.closeTo(value, -1));
  expect(await readPixel(photo, 20, 20)).toEqual(red);
  expect(await readPixel(photo, 1500, 20)).toEqual(red);
});

test('a thumbnail is an upright JPEG of at most 720 pixels', async () => {
  const { owner } = await createTestStore();
  const { thumbnailUrl } = await readBody(postMedia(owner, cameraPhoto));

  const response = await owner.get(thumbnailUrl).expect('Content-Type', 'image/jpeg');

  expect(await sharp(response.body).metadata()).toMatchObject({ width: 540, height: 720 });
});

test.each(['png', 'webp', 'avif'] as const)(
  'a small %s is recognised by its content and not enlarged',
  async (format) => {
    const { owner } = await createTestStore();

    const attachment = await readBody(postMedia(owner, await createSmallImage(format), 'logo.txt'));

    expect(attachment).toMatchObject({ kind: 'image', name: 'logo.jpg', width: 40, height: 30 });
  },
);

test('transparent pixels become white', async () => {
  const { owner } = await createTestStore();
  const { url } = await readBody(postMedia(owner, await createSmallImage()));

  expect(await readPixel(await readBody(owner.get(url)), 5, 5)).toEqual([255, 255, 255]);
});

test.each([
  ['a truncated JPEG', cameraPhoto.subarray(0, 200_000)],
  ['a HEIC container', Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1')],
])('%s is rejected instead of being stored with its metadata', async (_description, content) => {
  const { owner } = await createTestStore();

  const { body } = await postMedia(owner, content, 'photo').expect(400);

  expect(body).toMatchObject({ code: 'invalid_file', details: { reason: 'unreadable_photo' } });
});
