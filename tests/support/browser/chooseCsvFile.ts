import type { Page } from '@playwright/test';

/** Presses "Choose file" on the import screen, and picks a file with `lines`. */
export async function chooseCsvFile(page: Page, name: string, lines: string[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose file' }).click();
  const file = { name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) };
  await (await fileChooser).setFiles(file);
}
