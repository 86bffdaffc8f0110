import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { pathToFileURL } from 'node:url';

import { createTestServices } from '@tests/support/testServices';

test('the fields precede the file, so a streaming server can read them first', async () => {
  const echoServer = createServer((request, response) => {
    void text(request).then((body) => response.end(body));
  });
  await once(echoServer.listen(0, '127.0.0.1'), 'listening');

  const { body } = await createTestServices()
    .uploader.upload({
      url: `http://127.0.0.1:${(echoServer.address() as AddressInfo).port}`,
      file: {
        uri: pathToFileURL(__filename).href,
        name: 'a.txt',
        mimeType: 'text/plain',
        bytes: 1,
      },
      fields: { entityType: 'products' },
    })
    .finally(() => echoServer.close());

  expect(body).toMatch(/name="entityType"\s+products.+filename="a.txt".+import \{ once \}/s);
});
