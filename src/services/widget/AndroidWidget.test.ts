import { AppRegistry, NativeModules } from 'react-native';

import { buildWidgetContent } from '@tests/support/buildWidgetContent';

import { nativeHomeWidget, registerWidgetTask } from './nativeHomeWidget.android';

// The library picks its native module on import, and only on Android.
jest.mock('react-native-android-widget', () => {
  const reactNative = jest.requireActual('react-native');
  reactNative.Platform.OS = 'android';
  reactNative.NativeModules.AndroidWidget = {
    getWidgetInfo: jest.fn().mockResolvedValue([]),
    drawWidgetById: jest.fn(),
  };
  return jest.requireActual('react-native-android-widget');
});

/** Runs the headless task as Android does, and returns the trees that reach the native module. */
async function runSystemUpdate(syncData = jest.fn()) {
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  registerWidgetTask(syncData);
  await registerTask.mock.lastCall![1]()({ widgetAction: 'WIDGET_UPDATE' });
  return NativeModules.AndroidWidget.drawWidgetById.mock.lastCall[0];
}

test("Android's periodic update draws both color schemes, and syncs", async () => {
  const syncData = jest.fn();
  await nativeHomeWidget.setTimeline({ content: buildWidgetContent('$11.00') });

  const trees = await runSystemUpdate(syncData);

  const tapProps = { clickAction: 'OPEN_URI', clickActionData: { uri: 'tillside:///' } };
  expect(trees).toMatchObject({
    light: { props: { ...tapProps, backgroundColor: '#0000FF' } },
    dark: { props: { ...tapProps, backgroundColor: '#000000' } },
  });
  expect(syncData).toHaveBeenCalledTimes(1);
});

test("Android's periodic update advances the stored timeline", async () => {
  const next = { startsAt: Date.now(), content: buildWidgetContent('Second entry') };
  await nativeHomeWidget.setTimeline({ content: buildWidgetContent('First entry'), next });

  expect(JSON.stringify(await runSystemUpdate())).toContain('"text":"Second entry"');
});
