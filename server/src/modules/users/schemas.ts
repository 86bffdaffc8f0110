import { z } from 'zod';
import { emailSchema, idSchema, instantSchema, nameSchema } from '../../http/fields.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { newPasswordSchema, passwordSchema } from '../auth/passwords.ts';
import { deletionRequestSchema } from '../deletion-requests/schemas.ts';
import { ROLES } from './roles.ts';

const roleSchema = z.enum(ROLES).meta({ id: 'Role' });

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

export const teamMemberSchema = userSchema
  .extend({
    active: z.boolean().describe("False while the user's access is removed."),
    isLastOwner: z.boolean().describe('The only active owner, who must keep role and access.'),
    createdAt: instantSchema,
    deletionRequest: deletionRequestSchema.nullable(),
  })
  .meta({ id: 'TeamMember' });
export type TeamMember = z.infer<typeof teamMemberSchema>;

export const teamMemberPageSchema = createPageSchema(teamMemberSchema);

export const newUserSchema = z
  .object({
    id: idSchema,
    name: nameSchema,
    email: emailSchema,
    role: roleSchema,
    password: newPasswordSchema,
  })
  .meta({ id: 'NewUser' });
export type NewUser = z.infer<typeof newUserSchema>;

export const roleChangeSchema = z.object({ role: roleSchema });

export const passwordResetSchema = z.object({ password: newPasswordSchema });

export const passwordChangeSchema = z.object({
  currentPassword: passwordSchema,
  newPassword: newPasswordSchema,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;
