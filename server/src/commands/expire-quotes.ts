import { Command } from 'commander';
import { expireQuotes, expireStoreQuotes } from '../modules/quotes/expire-quotes.ts';
import { runCommand } from './run-command.ts';
import { runStoreCommand } from './store-option.ts';

function printExpiredCount(expiredCount: number): void {
  console.log(`Quotes expired: ${expiredCount}`);
}

export const expireQuotesCommand = new Command('expire-quotes')
  .description('expire the quotes whose date has passed, and send the reminders that are due')
  .option('--slug <slug>', 'only this store')
  .action(({ slug }: { slug?: string }) =>
    slug === undefined
      ? runCommand((context) => expireQuotes(context).then(printExpiredCount))
      : runStoreCommand(slug, (context) => expireStoreQuotes(context).then(printExpiredCount)),
  );
