import { Command } from 'commander';
import { createStoreCommand } from './commands/create-store.ts';
import { migrateCommand } from './commands/migrate.ts';
import { resetPasswordCommand } from './commands/reset-password.ts';
import { runProgram } from './run-program.ts';

const program = new Command('tillside')
  .description('Operator commands. Each one reads DATABASE_URL.')
  .addCommand(migrateCommand)
  .addCommand(createStoreCommand)
  .addCommand(resetPasswordCommand);

await runProgram(() => program.parseAsync());
