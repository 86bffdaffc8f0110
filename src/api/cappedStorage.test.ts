import AsyncStorage from '@react-native-async-storage/async-storage';

import { createCappedStorage } from './cappedStorage';

async function openStorage(isWritable = () => true) {
  const storage = createCappedStorage({
    keyPrefix: 'cache:',
    maxTotalBytes: 10,
    maxItemBytes: 6,
    getTimestamp: Number,
    isWritable,
  });
  await storage.entries();
  return storage;
}

it('evicts the least recently written item', async () => {
  const storage = await openStorage();

  for (const name of ['a', 'b', 'a', 'c']) await storage.setItem(`cache:${name}`, '1111');

  expect(await AsyncStorage.getAllKeys()).toEqual(['cache:a', 'cache:c']);
});

it('evicts the oldest item of an earlier launch, and no key outside its prefix', async () => {
  await AsyncStorage.multiSet([
    ['queue:a', '0000'],
    ['cache:newer', '2000'],
    ['cache:older', '1000'],
  ]);
  const storage = await openStorage();

  await storage.setItem('cache:c', '3000');

  expect(await AsyncStorage.getAllKeys()).toEqual(['queue:a', 'cache:newer', 'cache:c']);
});

it('removes the previous value when the new one exceeds maxItemBytes in UTF-8', async () => {
  const storage = await openStorage();
  await storage.setItem('cache:a', '1');

  await storage.setItem('cache:a', '日本語');

  expect(await storage.getItem('cache:a')).toBeNull();
});

it('drops a waiting write once the storage is no longer writable', async () => {
  let isWritable = true;
  const storage = await openStorage(() => isWritable);

  const write = storage.setItem('cache:a', '1');
  isWritable = false;
  await write;

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
