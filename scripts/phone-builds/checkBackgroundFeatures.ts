import assert from 'node:assert/strict';
import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { WIDGET_NAME } from '../../src/services/widget/homeWidget';

const ANDROID_SOURCES = 'android/app/src/main';
const APP_ENTITLEMENTS = 'ios/Tillside/Tillside.entitlements';
const APP_GROUP = /application-groups<\/key>\s*<array>\s*<string>group\./;

/** Each glob must match one generated file, whose text must match the pattern. */
const EXPECTED_FILES: [glob: string, pattern: RegExp][] = [
  [`${ANDROID_SOURCES}/AndroidManifest.xml`, new RegExp(`<receiver [^>]*\\.${WIDGET_NAME}"`)],
  [`${ANDROID_SOURCES}/AndroidManifest.xml`, /@drawable\/notification_icon/],
  [`${ANDROID_SOURCES}/java/**/${WIDGET_NAME}.java`, /extends RNWidgetProvider/],
  [`${ANDROID_SOURCES}/res/xml/widgetprovider_*.xml`, /updatePeriodMillis="1800000"/],
  ['ios/Tillside.xcodeproj/project.pbxproj', /ExpoWidgetsTarget\.appex/],
  [`ios/ExpoWidgetsTarget/${WIDGET_NAME}.swift`, new RegExp(`struct ${WIDGET_NAME}: Widget`)],
  ['ios/ExpoWidgetsTarget/*.entitlements', APP_GROUP],
  [APP_ENTITLEMENTS, APP_GROUP],
  ['ios/Tillside/Info.plist', /com\.expo\.modules\.backgroundtask\.processing/],
];

/** Checks that both generated projects have the widget, and that neither configures remote push. */
export function checkBackgroundFeatures(projectDirectory: string): void {
  function readGeneratedFile(glob: string): string {
    const [filePath] = globSync(glob, { cwd: projectDirectory });
    assert.ok(filePath, `No generated file matches glob=${glob}`);
    return readFileSync(path.join(projectDirectory, filePath), 'utf8');
  }

  for (const [glob, pattern] of EXPECTED_FILES) {
    assert.match(readGeneratedFile(glob), pattern, `${glob} does not match ${pattern.source}`);
  }
  assert.doesNotMatch(readGeneratedFile(APP_ENTITLEMENTS), /aps-environment/);
  assert.doesNotMatch(readGeneratedFile('android/app/build.gradle'), /google-services/);
  console.log(`ios, android: widget ${WIDGET_NAME}, no remote push`);
}
