import { Command } from 'commander';

export const verifyLedgerCommand = new Command('verify-ledger');
