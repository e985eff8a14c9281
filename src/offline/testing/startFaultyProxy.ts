import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

export type NetworkFault = 'dropped_request' | 'lost_response' | 'server_error' | 'rate_limit';

/** Starts a loopback proxy to `serverUrl` that applies the fault `selectFault` returns to each request. */
export async function startFaultyProxy(
  serverUrl: string,
  selectFault: () => NetworkFault | undefined,
) {
  const proxy = http.createServer(async (request, response) => {
    const body = await buffer(request);
    const fault = selectFault();
    if (fault === 'dropped_request') return request.socket.destroy();
    if (fault === 'server_error') return response.writeHead(502).end('Bad Gateway');
    if (fault === 'rate_limit') return response.writeHead(429, { 'Retry-After': '30' }).end();

    const { method, headers } = request;
    http
      .request(serverUrl + request.url, { method, headers, agent: false }, (answer) => {
        if (fault === 'lost_response') answer.resume().on('end', () => request.socket.destroy());
        else answer.pipe(response.writeHead(answer.statusCode ?? 502, answer.headers));
      })
      .on('error', () => request.socket.destroy())
      .end(body);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    stop: () => proxy.close().closeAllConnections(),
  };
}
