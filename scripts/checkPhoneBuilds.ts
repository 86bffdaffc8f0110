import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkBundles } from './phone-builds/checkBundles';
import { checkNativeProjects } from './phone-builds/checkNativeProjects';

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'tillside-phone-builds-'));
try {
  checkNativeProjects(path.join(temporaryDirectory, 'prebuild'));
  checkBundles(path.join(temporaryDirectory, 'export'));
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
