import { Command } from 'commander';
import { emailSchema } from '../http/fields.ts';
import { parseInput } from '../http/parse-input.ts';
import { resetPassword } from '../modules/auth/reset-password.ts';
import { findUserByEmail } from '../modules/users/find-user-by-email.ts';
import { OperatorError } from '../operator-error.ts';
import {
  passwordOption,
  type PasswordOptions,
  printGeneratedPassword,
  readOrGeneratePassword,
} from './password-option.ts';
import { runStoreCommand, slugOption } from './store-option.ts';

export const resetPasswordCommand = new Command('reset-password')
  .description("set a user's password and sign them out everywhere")
  .addOption(slugOption)
  .requiredOption('--email <email>', "the user's e-mail address")
  .addOption(passwordOption)
  .action((options: PasswordOptions & { slug: string; email: string }) =>
    runStoreCommand(options.slug, async (context) => {
      const email = parseInput(emailSchema, options.email, 'email');
      const user = await findUserByEmail(context.database, context.store.id, email);
      if (!user) throw new OperatorError(`No user has email=${email} in slug=${options.slug}`);

      const password = await readOrGeneratePassword(options);
      await resetPassword(context, user.id, password);
      console.log(`Reset the password of ${email}.`);
      printGeneratedPassword(options, password);
    }),
  );
