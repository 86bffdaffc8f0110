import { z } from 'zod';
import { countSchema, createTextSchema } from '../../http/fields.ts';
import { storeSchema } from '../stores/schemas.ts';
import { userSchema } from '../users/schemas.ts';
import { passwordSchema } from './passwords.ts';

export const credentialsSchema = z
  .object({
    storeAddress: createTextSchema(400).min(1).describe('host[:port][/slug]'),
    email: createTextSchema(254).toLowerCase().min(1),
    password: passwordSchema,
  })
  .meta({ id: 'Credentials' });

export type Credentials = z.infer<typeof credentialsSchema>;

export const refreshTokenInputSchema = z.object({ refreshToken: z.string().min(1).max(200) });

export const tokensSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string(), expiresInSeconds: countSchema })
  .meta({ id: 'Tokens' });

export type Tokens = z.infer<typeof tokensSchema>;

export const currentUserSchema = z
  .object({ user: userSchema, store: storeSchema })
  .meta({ id: 'CurrentUser' });

export const loginResultSchema = z
  .object({ ...tokensSchema.shape, ...currentUserSchema.shape })
  .meta({ id: 'LoginResult' });

export type LoginResult = z.infer<typeof loginResultSchema>;
