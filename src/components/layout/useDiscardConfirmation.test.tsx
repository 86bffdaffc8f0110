import { screen } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';

import { pressControl } from '@tests/support/userActions';

import { Button } from '../ui';
import { UiProvider } from './UiProvider';
import { useDiscardConfirmation } from './useDiscardConfirmation';

function Editor({ isDirty }: { isDirty: boolean }) {
  const { leaveWithoutConfirmation } = useDiscardConfirmation(isDirty);
  return (
    <>
      <Button label="Leave" onPress={() => router.back()} />
      <Button label="Save" onPress={() => leaveWithoutConfirmation(() => router.back())} />
    </>
  );
}

async function openEditor({ isDirty }: { isDirty: boolean }) {
  const view = await renderRouter({
    _layout: () => (
      <UiProvider>
        <Stack />
      </UiProvider>
    ),
    index: () => <Button label="Edit" onPress={() => router.push('/editor')} />,
    editor: () => <Editor isDirty={isDirty} />,
  });
  await pressControl('Edit');
  return view;
}

test('an unedited form is left without confirmation', async () => {
  const view = await openEditor({ isDirty: false });

  await pressControl('Leave');

  expect(view.getPathname()).toBe('/');
});

test.each([
  ['Keep editing', '/editor'],
  ['Discard', '/'],
])('leaving an edited form and choosing "%s" ends at %s', async (choice, expectedPath) => {
  const view = await openEditor({ isDirty: true });

  await pressControl('Leave');
  await pressControl(choice);

  expect(view.getPathname()).toBe(expectedPath);
});

test('leaveWithoutConfirmation leaves an edited form', async () => {
  const view = await openEditor({ isDirty: true });

  await pressControl('Save');

  expect(view.getPathname()).toBe('/');
  expect(screen.queryByText('Discard changes?')).toBeNull();
});
