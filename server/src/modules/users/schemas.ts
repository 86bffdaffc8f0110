import { z } from 'zod';
import { ROLES } from './roles.ts';

export const roleSchema = z.enum(ROLES).meta({ id: 'Role' });

export const userSchema = z
  .object({
    id: z.string(),
    storeId: z.string(),
    name: z.string(),
    email: z.string(),
    role: roleSchema,
    pushEnabled: z.boolean(),
  })
  .meta({ id: 'AdminUser' });
