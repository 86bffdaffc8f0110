import { describe, expect, it } from 'vitest';
import { readBody } from '../../../tests/support/factories.ts';
import {
  createDeletionRequest,
  requestDeletionCompletion,
  requestRoleChange,
} from '../../../tests/support/team-factories.ts';
import { createTestStore, type TestStore } from '../../../tests/support/test-store.ts';
import { completeDueDeletionRequests } from './complete-deletion-request.ts';

// The job covers all stores. At this date, no other test's request is due.
const JOB_TEST_SETTINGS = { now: '2001-03-01T12:00:00Z' };

async function listRequests(client: TestStore['owner']) {
  return (await readBody(client.get('/api/deletion-requests'))).items;
}

function runJob(store: TestStore, instant: string) {
  store.setNow(instant);
  return completeDueDeletionRequests(store.getContext());
}

describe('a deletion request', () => {
  it('is pending, and due after 30 days', async () => {
    const { staff } = await createTestStore();

    expect(await createDeletionRequest(staff)).toMatchObject({
      userId: staff.user.id,
      status: 'pending',
      requestedAt: '2026-10-21T15:00:00.000Z',
      dueAt: '2026-11-20T15:00:00.000Z',
      blockedReason: null,
    });
  });

  it('is returned unchanged when the user requests again', async () => {
    const store = await createTestStore();
    const request = await createDeletionRequest(store.staff);
    store.setNow('2026-10-25T15:00:00Z');

    expect(await createDeletionRequest(store.staff)).toEqual(request);
  });

  it("cannot reuse the id of another user's request", async () => {
    const { staff, finance } = await createTestStore();
    const { id } = await createDeletionRequest(staff);

    const response = await finance.post('/api/deletion-requests').send({ id });

    expect(response.body.code).toBe('id_conflict');
  });

  it('is visible to its user and to owners only', async () => {
    const { owner, finance, staff } = await createTestStore();
    const request = await createDeletionRequest(staff);

    expect(await listRequests(staff)).toEqual([request]);
    expect(await listRequests(owner)).toEqual([request]);
    expect((await owner.get(`/api/users/${staff.user.id}`)).body.deletionRequest).toEqual(request);
    expect(await listRequests(finance)).toEqual([]);
  });

  it('can be withdrawn by its user only', async () => {
    const { owner, staff } = await createTestStore();
    const { id } = await createDeletionRequest(staff);

    expect((await owner.delete(`/api/deletion-requests/${id}`)).status).toBe(404);
    expect((await staff.delete(`/api/deletion-requests/${id}`)).status).toBe(204);
    expect(await listRequests(staff)).toEqual([]);
  });

  it('can be completed by an owner of its store only', async () => {
    const { owner, staff } = await createTestStore();
    const otherStore = await createTestStore();
    const request = await createDeletionRequest(staff);

    expect((await requestDeletionCompletion(staff, request)).status).toBe(403);
    expect((await requestDeletionCompletion(otherStore.owner, request)).status).toBe(404);
    expect((await requestDeletionCompletion(owner, request)).body.status).toBe('done');
  });

  it('is unchanged by a second completion', async () => {
    const store = await createTestStore();
    const request = await createDeletionRequest(store.staff);
    const completedRequest = await readBody(requestDeletionCompletion(store.owner, request));
    store.setNow('2026-10-25T15:00:00Z');

    expect((await requestDeletionCompletion(store.owner, request)).body).toEqual(completedRequest);
  });

  it('of the last owner cannot be completed, and says why', async () => {
    const { owner } = await createTestStore();
    const request = await createDeletionRequest(owner);

    expect(request.blockedReason).toBe('last_owner');
    expect((await requestDeletionCompletion(owner, request)).body.code).toBe('last_owner');
  });

  it('leaves one owner when two complete their own concurrently', async () => {
    const { owner, finance } = await createTestStore();
    await readBody(requestRoleChange(owner, finance, 'owner'));
    const ownerRequest = await createDeletionRequest(owner);
    const financeRequest = await createDeletionRequest(finance);

    const responses = await Promise.all([
      requestDeletionCompletion(owner, ownerRequest),
      requestDeletionCompletion(finance, financeRequest),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

describe('the job', () => {
  it('completes a request after 30 days, and not before', async () => {
    const store = await createTestStore(JOB_TEST_SETTINGS);
    await createDeletionRequest(store.staff);

    await runJob(store, '2001-03-31T11:59:59Z');
    expect(await listRequests(store.owner)).toMatchObject([{ status: 'pending' }]);

    await runJob(store, '2001-03-31T12:00:00Z');
    expect(await listRequests(store.owner)).toMatchObject([{ status: 'done' }]);
  });

  it("skips the last owner's request, and continues with later ones", async () => {
    const store = await createTestStore(JOB_TEST_SETTINGS);
    await createDeletionRequest(store.owner);
    store.setNow('2001-03-02T12:00:00Z');
    await createDeletionRequest(store.staff);

    await runJob(store, '2001-06-01T00:00:00Z');

    expect(await listRequests(store.owner)).toMatchObject([
      { userId: store.staff.user.id, status: 'done' },
      { userId: store.owner.user.id, status: 'pending' },
    ]);
  });

  it("completes an owner's request once there is another owner", async () => {
    const store = await createTestStore(JOB_TEST_SETTINGS);
    await createDeletionRequest(store.owner);
    await readBody(requestRoleChange(store.owner, store.finance, 'owner'));

    await runJob(store, '2001-06-01T00:00:00Z');

    expect(await listRequests(store.finance)).toMatchObject([{ status: 'done' }]);
  });
});
