import { anyRoleAccess, ownerAccess } from '../../http/access.ts';
import { idParamsSchema } from '../../http/fields.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { changePassword } from './change-password.ts';
import { createUser } from './create-user.ts';
import { getTeamMember, listTeamMembers } from './list-team-members.ts';
import {
  newUserSchema,
  passwordChangeSchema,
  passwordResetSchema,
  roleChangeSchema,
  teamMemberPageSchema,
  teamMemberSchema,
} from './schemas.ts';
import {
  changeUserRole,
  removeUserAccess,
  resetUserPassword,
  restoreUserAccess,
} from './update-user.ts';

export const userRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/api/users',
    operationId: 'listUsers',
    summary: 'List the whole team by name, active users first',
    access: ownerAccess,
    response: teamMemberPageSchema,
    handle: async ({ context }) => ({ items: await listTeamMembers(context), nextCursor: null }),
  }),
  defineRoute({
    method: 'get',
    path: '/api/users/:id',
    operationId: 'getUser',
    summary: 'Get a user',
    access: ownerAccess,
    params: idParamsSchema,
    response: teamMemberSchema,
    handle: ({ context, params }) => getTeamMember(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/api/users',
    operationId: 'createUser',
    summary: 'Add a user to the team',
    access: ownerAccess,
    body: newUserSchema,
    response: teamMemberSchema,
    status: 201,
    handle: ({ context, body }) => createUser(context, body),
  }),
  defineRoute({
    method: 'post',
    path: '/api/users/:id/role',
    operationId: 'changeUserRole',
    summary: "Change a user's role",
    access: ownerAccess,
    params: idParamsSchema,
    body: roleChangeSchema,
    response: teamMemberSchema,
    handle: ({ context, params, body }) => changeUserRole(context, params.id, body.role),
  }),
  defineRoute({
    method: 'post',
    path: '/api/users/:id/password',
    operationId: 'resetUserPassword',
    summary: "Set another user's password, and revoke their sessions",
    access: ownerAccess,
    params: idParamsSchema,
    body: passwordResetSchema,
    status: 204,
    handle: ({ context, params, body }) => resetUserPassword(context, params.id, body.password),
  }),
  defineRoute({
    method: 'post',
    path: '/api/users/:id/remove-access',
    operationId: 'removeUserAccess',
    summary: "Remove a user's access, and revoke their sessions",
    access: ownerAccess,
    params: idParamsSchema,
    response: teamMemberSchema,
    handle: ({ context, params }) => removeUserAccess(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/api/users/:id/restore-access',
    operationId: 'restoreUserAccess',
    summary: 'Let a removed user sign in again',
    access: ownerAccess,
    params: idParamsSchema,
    response: teamMemberSchema,
    handle: ({ context, params }) => restoreUserAccess(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/api/me/password',
    operationId: 'changePassword',
    summary: "Change the signed-in user's password, and revoke their other sessions",
    access: anyRoleAccess,
    body: passwordChangeSchema,
    status: 204,
    handle: ({ context, body }) => changePassword(context, body),
  }),
];
