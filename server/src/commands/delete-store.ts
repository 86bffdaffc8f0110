import { createInterface } from 'node:readline';
import { Command } from 'commander';
import { getStoreMediaDirectory } from '../modules/media/media-files.ts';
import { deleteStore } from '../modules/stores/delete-store.ts';
import type { Store } from '../modules/stores/tables.ts';
import { OperatorError } from '../operator-error.ts';
import { runStoreCommand, slugOption } from './store-option.ts';

export const deleteStoreCommand = new Command('delete-store')
  .description("permanently delete a store's records, users and media")
  .addOption(slugOption)
  .option('--yes', 'delete without asking for confirmation')
  .action((options: { slug: string; yes?: boolean }) =>
    runStoreCommand(options.slug, async (context, { configuration: { mediaDirectory } }) => {
      const { store } = context;
      if (!options.yes) await confirmDeletion(store);
      await deleteStore(context, mediaDirectory);
      console.log(`Deleted the store "${store.name}".`);
      console.log(`Deleted its media in ${getStoreMediaDirectory(mediaDirectory, store.id)}`);
    }),
  );

async function confirmDeletion({ name, slug }: Store): Promise<void> {
  console.log(`This permanently deletes "${name}" with all its records, users and media.`);
  const answer = await readLine(`Type its slug (${slug}) to confirm: `);
  if (answer.trim().toLowerCase() !== slug) {
    throw new OperatorError(`The confirmation does not match slug=${slug}; nothing was deleted`);
  }
}

/** Returns an empty string at the end of the input, where `question` would never resolve. */
async function readLine(prompt: string): Promise<string> {
  process.stdout.write(prompt);
  const lines = createInterface({ input: process.stdin });
  try {
    for await (const line of lines) return line;
    return '';
  } finally {
    lines.close();
  }
}
