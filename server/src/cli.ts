import { Command } from 'commander';
import { createStoreCommand } from './commands/create-store.ts';
import { deleteStoreCommand } from './commands/delete-store.ts';
import { expireQuotesCommand } from './commands/expire-quotes.ts';
import { importCsvCommand } from './commands/import-csv.ts';
import { migrateCommand } from './commands/migrate.ts';
import { resetPasswordCommand } from './commands/reset-password.ts';
import { verifyLedgerCommand } from './commands/verify-ledger.ts';
import { runProgram } from './run-program.ts';

const program = new Command('tillside')
  .description('Operator commands. Each one reads DATABASE_URL.')
  .addCommand(migrateCommand)
  .addCommand(createStoreCommand)
  .addCommand(resetPasswordCommand)
  .addCommand(expireQuotesCommand)
  .addCommand(verifyLedgerCommand)
  .addCommand(importCsvCommand)
  .addCommand(deleteStoreCommand);

await runProgram(() => program.parseAsync());
