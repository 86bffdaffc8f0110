import * as Notifications from 'expo-notifications';

import { nativeNotificationTray } from './notificationTray';

jest.mock('expo-notifications', () => {
  const getLastNotificationResponse = jest.fn();
  return {
    getLastNotificationResponse,
    clearLastNotificationResponse: () => getLastNotificationResponse.mockReturnValue(null),
    addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  };
});

function setLaunchTap(data: object) {
  const response = { notification: { request: { content: { data } } } };
  (Notifications.getLastNotificationResponse as jest.Mock).mockReturnValue(response);
}

test('reports the tap that launched the app once', () => {
  const listener = jest.fn();
  const target = { pathname: '/orders/0b0e-11', notificationId: 'a1' };
  setLaunchTap(target);

  nativeNotificationTray.onTap(listener)();
  nativeNotificationTray.onTap(listener)();

  expect(listener.mock.calls).toEqual([[target]]);
});

test('ignores a tap whose target is not a route of the app', () => {
  const listener = jest.fn();
  setLaunchTap({ pathname: 'mailto:ada@example.com' });

  nativeNotificationTray.onTap(listener)();

  expect(listener).not.toHaveBeenCalled();
});
