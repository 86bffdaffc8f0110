import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { nativeFileCache } from './fileCache';

jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn() } }));

function createCacheFile(directoryName: string) {
  const directory = new Directory(Paths.cache, directoryName);
  directory.create({ idempotent: true });
  const file = new File(directory, 'content');
  file.create();
  return file;
}

test.each(['shared', 'photos', 'DocumentPicker', 'ImagePicker', 'Print'])(
  'deletes the files in %s',
  async (directoryName) => {
    const file = createCacheFile(directoryName);

    await nativeFileCache.clearFiles();

    expect(file.exists).toBe(false);
  },
);

test('keeps the other files in the cache directory', async () => {
  const file = createCacheFile('fonts');

  await nativeFileCache.clearFiles();

  expect(file.exists).toBe(true);
});

test('clears the cache of displayed photos', async () => {
  jest.mocked(Image.clearDiskCache).mockClear();

  await nativeFileCache.clearFiles();

  expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
});
