import { screen } from '@testing-library/react-native';

import { renderComponent } from '@tests/support/renderComponent';

import { MetadataText } from './MetadataText';

test.each([
  ['orders@northgatejoinery.example', 1],
  ['12 Foundry Lane, Portland, OR 97209', 3],
])('the line limit of "%s" is %d', async (text, expectedLineCount) => {
  await renderComponent(<MetadataText numberOfLines={3}>{text}</MetadataText>);

  expect(screen.getByText(text)).toHaveProp('numberOfLines', expectedLineCount);
});
