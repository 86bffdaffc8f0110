import { getCompressedSideLength, replaceExtension, sanitizeFileName } from './localFile';

describe('getCompressedSideLength', () => {
  test.each([
    ['limits a landscape photo', 4032, 3024, 2048],
    ['limits a portrait photo', 3024, 4032, 2048],
    ['does not upscale a small photo', 600, 800, 800],
    ['uses the limit when the size is unknown', 0, 0, 2048],
  ])('%s', (_name, width, height, expectedLength) => {
    expect(getCompressedSideLength({ width, height })).toBe(expectedLength);
  });
});

test.each([
  ['IMG_0042.HEIC', 'IMG_0042.jpg'],
  ['pallet.2027.png', 'pallet.2027.jpg'],
  ['photo', 'photo.jpg'],
])('replaceExtension turns %s into %s', (fileName, expectedName) => {
  expect(replaceExtension(fileName, '.jpg')).toBe(expectedName);
});

test.each([
  ['Quote Q-1001 Łódź.pdf', 'Quote Q-1001 Łódź.pdf'],
  ['../../tokens', '__.._tokens'],
  ['Invoice #12 50%.pdf', 'Invoice _12 50_.pdf'],
  ['', 'file'],
])('sanitizeFileName turns "%s" into "%s"', (fileName, expectedName) => {
  expect(sanitizeFileName(fileName)).toBe(expectedName);
});
