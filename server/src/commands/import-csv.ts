import { Command } from 'commander';

export const importCsvCommand = new Command('import-csv');
