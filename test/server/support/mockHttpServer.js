import {once} from 'node:events';
import {createServer} from 'node:http';
import {buffer} from 'node:stream/consumers';

export function sendJson(response, status, body) {
  response.writeHead(status, {'content-type': 'application/json'});
  response.end(JSON.stringify(body));
}

/** Starts a loopback server that passes `({url, headers, body}, response)` to `handleRequest`. */
export async function startMockHttpServer(handleRequest) {
  const server = createServer(async (request, response) => {
    const body = await buffer(request).catch(() => null);
    if (body) {
      await handleRequest(
        {url: request.url, headers: request.headers, body},
        response,
      );
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  async function close() {
    server.closeAllConnections();
    await once(server.close(), 'close');
  }

  return {url: `http://127.0.0.1:${server.address().port}`, close};
}
