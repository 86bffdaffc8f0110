import { onlineManager, QueryClientProvider, useQuery } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { Button, Text, TextField } from '@/components/ui';
import { renderComponent } from '@tests/support/renderComponent';
import { pressControl } from '@tests/support/userActions';

import { parseErrorResponse, RequestError } from '../errors';
import { createQueryClient } from '../queryClient';
import { useApiMutation } from './useApiMutation';

interface FormProps {
  mutationFn: () => Promise<unknown>;
  queryFn: () => Promise<string>;
  onSuccess: () => void;
}

function AssignForm({ mutationFn, queryFn, onSuccess }: FormProps) {
  const { data: status } = useQuery({ queryKey: ['status'], queryFn });
  const form = useForm({ defaultValues: { amount: '50' } });
  const { mutate } = useApiMutation(
    { mutationFn },
    {
      form,
      onSuccess,
      successMessage: 'Payment assigned',
      errorMessages: { exceeds_unapplied: ({ unapplied }) => `Only ${unapplied} is left.` },
    },
  );
  return (
    <>
      <Text>{status}</Text>
      <TextField control={form.control} name="amount" label="Amount" />
      <Button label="Assign" onPress={() => mutate(undefined)} />
    </>
  );
}

async function renderForm(mutationFn: jest.Mock, queryFn = jest.fn().mockResolvedValue('Open')) {
  const queryClient = createQueryClient();
  const onSuccess = jest.fn();
  await renderComponent(
    <QueryClientProvider client={queryClient}>
      <AssignForm mutationFn={mutationFn} queryFn={queryFn} onSuccess={onSuccess} />
    </QueryClientProvider>,
  );
  return { queryClient, onSuccess };
}

function createFailingWrite(status: number, body: object) {
  const error = new RequestError(
    parseErrorResponse(status, { message: 'technical text', ...body }),
  );
  return jest.fn().mockRejectedValue(error);
}

beforeEach(() => {
  // TanStack Query notifies its observers from timers, outside `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  onlineManager.setOnline(true);
});

it('shows the new state together with the success message', async () => {
  await renderForm(jest.fn(), jest.fn().mockResolvedValueOnce('Open').mockResolvedValue('Paid'));

  await pressControl('Assign');

  expect(await screen.findByText('Payment assigned')).toBeOnTheScreen();
  expect(await screen.findByText('Paid')).toBeVisible();
});

it('restarts a first fetch that began before the write', async () => {
  const queryFn = jest.fn().mockReturnValueOnce(new Promise(jest.fn())).mockResolvedValue('Paid');
  await renderForm(jest.fn(), queryFn);

  await pressControl('Assign');

  expect(await screen.findByText('Paid')).toBeVisible();
});

it('fails while offline and sends nothing on reconnect', async () => {
  const write = jest.fn();
  onlineManager.setOnline(false);
  const { queryClient } = await renderForm(write);

  await pressControl('Assign');
  await screen.findByText(/Can't reach your store/);
  await act(() => onlineManager.setOnline(true));
  await queryClient.resumePausedMutations();

  expect(await screen.findByText('Open')).toBeVisible();
  expect(write).not.toHaveBeenCalled();
});

it('skips onSuccess when the screen closed before the response', async () => {
  const response = Promise.withResolvers<void>();
  const { queryClient, onSuccess } = await renderForm(jest.fn(() => response.promise));
  await pressControl('Assign');

  await screen.unmount();
  response.resolve();

  await waitFor(() => expect(queryClient.isMutating()).toBe(0));
  expect(onSuccess).not.toHaveBeenCalled();
});

it('describes a 403 as a limit of the role', async () => {
  await renderForm(createFailingWrite(403, { code: 'forbidden' }));

  await pressControl('Assign');

  expect(await screen.findByText("Your role can't do this")).toBeOnTheScreen();
});

it("shows the feature's message under the field that the server names", async () => {
  const body = {
    code: 'exceeds_unapplied',
    details: { unapplied: 40 },
    fieldErrors: { amount: 'too large' },
  };
  await renderForm(createFailingWrite(409, body));

  await pressControl('Assign');

  expect(await screen.findByHintText('Only 40 is left.')).toHaveDisplayValue('50');
});
