import { Command } from 'commander';

export const deleteStoreCommand = new Command('delete-store');
