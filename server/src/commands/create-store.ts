import { Command } from 'commander';
import { emailSchema, nameSchema } from '../http/fields.ts';
import { parseInput } from '../http/parse-input.ts';
import { hashPassword } from '../modules/auth/passwords.ts';
import { createStore } from '../modules/stores/create-store.ts';
import { newStoreSchema } from '../modules/stores/schemas.ts';
import {
  passwordOption,
  type PasswordOptions,
  printGeneratedPassword,
  readOrGeneratePassword,
} from './password-option.ts';
import { runCommand } from './run-command.ts';

const optionsSchema = newStoreSchema.extend({ ownerName: nameSchema, ownerEmail: emailSchema });

export const createStoreCommand = new Command('create-store')
  .description('create a store with its first location and its owner')
  .requiredOption('--name <name>', 'the store name')
  .requiredOption('--slug <slug>', 'the last part of the store address')
  .requiredOption('--currency <code>', 'an ISO 4217 code, such as USD')
  .requiredOption('--timezone <zone>', 'an IANA timezone, such as America/Chicago')
  .requiredOption('--country <code>', 'an ISO 3166-1 code for phone numbers, such as US')
  .requiredOption('--tax-percent <percent>', 'the tax rate, such as 8.875')
  .requiredOption('--owner-name <name>', "the owner's name")
  .requiredOption('--owner-email <email>', 'the e-mail address with which the owner signs in')
  .addOption(passwordOption)
  .action(async (options: PasswordOptions) => {
    const { ownerName, ownerEmail, ...newStore } = parseInput(optionsSchema, options, 'options');
    const password = await readOrGeneratePassword(options);
    const owner = {
      name: ownerName,
      email: ownerEmail,
      passwordHash: await hashPassword(password),
    };

    await runCommand(async (context, { configuration }) => {
      const { store } = await createStore(context, newStore, owner);
      console.log(`Created the store "${store.name}".`);
      console.log(`Store address: ${new URL(configuration.publicUrl).host}/${store.slug}`);
      console.log(`Owner: ${ownerEmail}`);
      printGeneratedPassword(options, password);
    });
  });
