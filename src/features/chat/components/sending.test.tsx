import { skipToken, useQuery } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { initializeApi } from '@/api';
import { createSession } from '@/api/sessionStorage';
import { startSession, updateSession } from '@/api/sessionStore';
import { SessionProvider } from '@/features/auth';
import { RealtimeProvider, useRealtimeSync } from '@/features/realtime';
import { startEchoServer, type EchoServer } from '@dev/stand-ins/echoServer';
import { FIXED_LOGIN_RESULT } from '@dev/stand-ins/fixedAccountSignIn';
import { renderComponent } from '@tests/support/renderComponent';
import { createTestServices } from '@tests/support/testServices';
import { fillField, pressControl } from '@tests/support/userActions';

import { getThreadKey, type Thread } from '../threadCache';
import { ChatProvider } from './ChatProvider';
import { Composer } from './composer/Composer';
import { MessageList } from './MessageList';

jest.mock('expo-router', () => ({
  ...jest.requireActual('expo-router'),
  // A focused thread marks messages read over HTTP, which the echo server does not answer.
  useIsFocused: () => false,
}));

let echoServer: EchoServer;

beforeEach(async () => {
  echoServer = await startEchoServer();
});
afterEach(() => echoServer.close());

function EchoThread() {
  useRealtimeSync();
  const { data: thread } = useQuery<Thread>({
    queryKey: getThreadKey('ada'),
    queryFn: skipToken,
    initialData: { items: [], nextCursor: null },
  });
  return (
    <>
      {thread && <MessageList conversationId="ada" thread={thread} />}
      <Composer conversationId="ada" />
    </>
  );
}

async function renderThread() {
  // Socket events arrive at any time, so their updates cannot be wrapped in `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  const services = { ...createTestServices(), socketService: echoServer.socketService };
  await initializeApi(services.tokenStorage);
  await startSession(createSession(echoServer.url, FIXED_LOGIN_RESULT));
  await renderComponent(
    <SessionProvider>
      <RealtimeProvider>
        <ChatProvider>
          <EchoThread />
        </ChatProvider>
      </RealtimeProvider>
    </SessionProvider>,
    { services },
  );
  await waitFor(() => expect(getServerSocket()).toBeDefined());
  return { services, serverSocket: getServerSocket()! };
}

function getServerSocket() {
  return [...echoServer.io.sockets.sockets.values()][0];
}

async function sendText(text: string) {
  await fillField('Message', text);
  await pressControl('Send');
}

test('a message is confirmed and shown once, beside its echo', async () => {
  await renderThread();

  await sendText('Hello');

  expect(await screen.findByText(/· Sent$/)).toBeVisible();
  await waitFor(() => expect(screen.getAllByText('Hello')).toHaveLength(2));
});

test('a message that a dropped connection lost is sent again with the current token', async () => {
  const { serverSocket } = await renderThread();
  serverSocket.removeAllListeners('message:send');
  await sendText('Hello');
  await screen.findByText('Sending…');
  await updateSession(FIXED_LOGIN_RESULT.refreshToken, { accessToken: 'refreshed-token' });

  serverSocket.conn.close();

  expect(await screen.findByText(/· Sent$/)).toBeVisible();
  expect(getServerSocket()?.handshake.auth).toEqual({ token: 'refreshed-token' });
});

test('a rejected message shows the reason and Retry', async () => {
  const { serverSocket } = await renderThread();
  serverSocket.removeAllListeners('message:send').on('message:send', ({ id }) => {
    const error = { code: 'invalid_input', message: 'text: Too big' } as const;
    serverSocket.emit('message:state', { state: 'failed', id, error });
  });

  await sendText('Hello');

  expect(await screen.findByText(/This text is too long/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
});

test('going offline fails a message in progress, and it waits for Retry', async () => {
  const { services, serverSocket } = await renderThread();
  serverSocket.removeAllListeners('message:send');
  await sendText('Hello');

  await act(() => services.networkStatus.setConnected(false));
  expect(await screen.findByRole('button', { name: 'Retry' })).toBeDisabled();

  await act(() => services.networkStatus.setConnected(true));
  await pressControl('Retry');
  expect(await screen.findByText(/· Sent$/)).toBeVisible();
});

test('blank text cannot be sent', async () => {
  await renderThread();

  await fillField('Message', ' \n ');

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});
