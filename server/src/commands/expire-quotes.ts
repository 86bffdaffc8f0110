import { Command } from 'commander';

export const expireQuotesCommand = new Command('expire-quotes');
