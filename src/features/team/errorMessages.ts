import type { ErrorMessages } from '@/api';

export const LAST_OWNER_MESSAGE = 'A store needs an owner. Make someone else an owner first.';

export const TEAM_ERROR_MESSAGES: ErrorMessages = {
  last_owner: LAST_OWNER_MESSAGE,
  email_taken: 'Someone on your team has this e-mail. If you removed them, restore their access.',
};
