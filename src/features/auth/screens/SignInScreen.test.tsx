import { screen, waitFor } from '@testing-library/react-native';

import { getSession, initializeApi } from '@/api';
import { FIXED_ACCOUNT, fixedAccountSignInService } from '@dev/stand-ins/fixedAccountSignIn';
import { renderComponent } from '@tests/support/renderComponent';
import { createTestServices } from '@tests/support/testServices';
import { fillField, pressControl } from '@tests/support/userActions';

import { SignInScreen } from './SignInScreen';

async function renderSignInScreen() {
  const services = { ...createTestServices(), signInService: fixedAccountSignInService };
  await initializeApi(services.tokenStorage);
  return renderComponent(<SignInScreen />, { services: { ...services, urlScheme: 'https' } });
}

async function submitCredentials(password: string) {
  await fillField('Store address', 'Harbor.example/east');
  await fillField('E-mail', FIXED_ACCOUNT.email);
  await fillField('Password', password);
  await pressControl('Sign in');
}

it('names each missing field', async () => {
  await renderSignInScreen();

  await pressControl('Sign in');

  expect(await screen.findByText('Enter your store address')).toBeVisible();
  expect(screen.getByText('Enter your e-mail')).toBeVisible();
  expect(screen.getByText('Enter your password')).toBeVisible();
});

it('starts a session on the host of the store address', async () => {
  await renderSignInScreen();

  await submitCredentials(FIXED_ACCOUNT.password);

  await waitFor(() => expect(getSession()?.baseUrl).toBe('https://harbor.example'));
});

it('keeps the typed values after a wrong password', async () => {
  await renderSignInScreen();

  await submitCredentials('wrong password');

  expect(await screen.findByText("That e-mail and password don't match.")).toBeVisible();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(FIXED_ACCOUNT.email);
  expect(getSession()).toBeNull();
});

it('remembers the last store address', async () => {
  const { unmount } = await renderSignInScreen();
  await submitCredentials(FIXED_ACCOUNT.password);
  await waitFor(() => expect(getSession()).not.toBeNull());
  await unmount();

  await renderSignInScreen();

  expect(await screen.findByDisplayValue('harbor.example/east')).toBeVisible();
});
