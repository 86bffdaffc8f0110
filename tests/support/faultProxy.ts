import { once } from 'node:events';
import { createServer, request as sendRequest } from 'node:http';
import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { TestStore } from './testStore';

/** `drop` closes the connection and `hold` never answers. A number answers with that status. */
export type Fault = 'dropRequest' | 'dropResponse' | 'holdRequest' | 'holdResponse' | number;

/** Receives a route such as `POST /api/orders`. Undefined forwards the request unchanged. */
type FaultRule = (route: string) => Fault | undefined;

const openServers: Server[] = [];

afterEach(() => {
  for (const server of openServers.splice(0)) server.close().closeAllConnections();
});

function forwardRequest(
  url: string,
  request: IncomingMessage,
  response: ServerResponse,
  fault?: Fault,
) {
  const { method, headers } = request;
  const upstreamRequest = sendRequest(url, { method, headers, agent: false }, (upstream) => {
    if (fault === 'dropResponse') response.destroy();
    if (fault) upstream.resume();
    else upstream.pipe(response.writeHead(upstream.statusCode ?? 502, upstream.headers));
  });
  request.pipe(upstreamRequest).on('error', () => response.destroy());
}

/** Starts a loopback proxy to the test server for one test. `proxy.store` connects through it. */
export async function startFaultProxy(store: TestStore) {
  const routes: string[] = [];
  let faultRule: FaultRule | undefined;

  const server = createServer((request, response) => {
    const route = `${request.method} ${request.url?.replace(/\?.*/, '')}`;
    routes.push(route);
    const fault = faultRule?.(route);
    if (fault === 'holdRequest') return;
    if (fault === 'dropRequest') response.destroy();
    else if (typeof fault === 'number') response.writeHead(fault).end();
    else forwardRequest(store.serverUrl + request.url, request, response, fault);
  });
  openServers.push(server);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    store: { ...store, serverUrl: `http://${host}`, address: `${host}/${store.slug}` },
    /** The route of each request received, in order. */
    routes,
    countRequests: (route: string) => routes.filter((other) => other === route).length,
    setFaultRule(rule: FaultRule) {
      faultRule = rule;
    },
    /** Applies `fault` to `faultyRoute` alone. */
    setFault(faultyRoute: string, fault: Fault) {
      faultRule = (route) => (route === faultyRoute ? fault : undefined);
    },
    clearFaults() {
      faultRule = undefined;
    },
  };
}
