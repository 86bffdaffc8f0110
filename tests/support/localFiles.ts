import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const fileDirectory = mkdtempSync(path.join(tmpdir(), 'tillside-files-'));

afterAll(() => rmSync(fileDirectory, { recursive: true }));

/** Writes a temporary file, and describes it as the file picker does. */
export function createLocalFile(
  name: string,
  content = Buffer.from('Sizes'),
  mimeType = 'text/plain',
) {
  const filePath = path.join(fileDirectory, name);
  writeFileSync(filePath, content);
  return { uri: `file://${filePath}`, name, mimeType, bytes: content.length };
}
