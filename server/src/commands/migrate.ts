import { Command } from 'commander';
import { readConfiguration } from '../configuration.ts';
import { migrateDatabase } from '../db/migrate.ts';
import { runWithDependencies } from '../run-with-dependencies.ts';

export const migrateCommand = new Command('migrate')
  .description('apply pending database migrations')
  .action(() =>
    runWithDependencies(readConfiguration(process.env), 'warn', async ({ database }) => {
      await migrateDatabase(database);
      console.log('The database is up to date.');
    }),
  );
