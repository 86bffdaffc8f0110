import { randomUUID } from 'node:crypto';
import { SAMPLE_PASSWORD } from '../../../dev/sample-store.ts';
import { createSession } from '../../../src/modules/auth/sessions.ts';
import { updateUserColumns } from '../../../src/modules/users/update-user.ts';
import { buildUserInput, createDeletionRequest } from '../../support/team-factories.ts';
import type { TestStore } from '../../support/test-store.ts';
import { defineRecordExample, type Examples } from './define-example.ts';

async function createSessionExample(store: TestStore) {
  const { refreshToken } = await createSession(store.getContext(), store.owner.user);
  return { body: { refreshToken } };
}

function getStaffUser({ staff }: TestStore) {
  return staff.user;
}

export const accountExamples: Examples = {
  login: ({ slug, owner }) => ({
    body: { storeAddress: `localhost/${slug}`, email: owner.user.email, password: SAMPLE_PASSWORD },
  }),
  refreshAccessToken: createSessionExample,
  logout: createSessionExample,
  changePassword: async (store, { user: { id, passwordHash } }) => {
    // An earlier example may have changed the password.
    await updateUserColumns(store.getContext(), id, { passwordHash });
    return { body: { currentPassword: SAMPLE_PASSWORD, newPassword: 'another-password' } };
  },

  updateStoreSettings: () => ({ body: { name: 'Harbor Tools' } }),

  getUser: defineRecordExample(getStaffUser),
  createUser: () => ({ body: buildUserInput({ email: `${randomUUID()}@example.com` }) }),
  changeUserRole: defineRecordExample(getStaffUser, () => ({ role: 'finance' })),
  resetUserPassword: defineRecordExample(getStaffUser, () => ({ password: 'another-password' })),
  removeUserAccess: defineRecordExample(getStaffUser),
  restoreUserAccess: defineRecordExample(getStaffUser),

  createDeletionRequest: () => ({ body: { id: randomUUID() } }),
  withdrawDeletionRequest: async (_store, caller) => ({
    path: { id: (await createDeletionRequest(caller)).id },
  }),
  completeDeletionRequest: defineRecordExample(({ staff }) => createDeletionRequest(staff)),
};
