import { runInNewContext } from 'node:vm';

import * as components from '@expo/ui/swift-ui';
import * as modifiers from '@expo/ui/swift-ui/modifiers';

import { buildWidgetContent } from '@tests/support/buildWidgetContent';

import type { WidgetContent } from './homeWidget';
import { IosWidget } from './IosWidget';

/** Runs the compiled layout with only the widget extension's globals, and returns its root's props. */
function renderLayout(content: WidgetContent | undefined, environment = {}) {
  const getProps = (_type: unknown, props: object) => props;
  const globals = { ...components, ...modifiers, _jsx: getProps, _jsxs: getProps };
  return runInNewContext(`(${String(IosWidget)})`, globals)(content, environment);
}

test.each(['light', 'dark'] as const)('draws the content in the %s colors', (colorScheme) => {
  const content = buildWidgetContent('$11.00');

  const root = renderLayout(content, { colorScheme, widgetContentMargins: {} });

  expect(root.children).toContainEqual(expect.objectContaining({ children: '$11.00' }));
  expect(root.modifiers).toContainEqual(modifiers.widgetURL('tillside:///'));
  expect(root.modifiers).toContainEqual(
    modifiers.containerBackground(content.colors[colorScheme].background, 'widget'),
  );
});

test('draws a placeholder without content', () => {
  expect(renderLayout(undefined).children).toBe('Tillside');
});
