import {once} from 'node:events';
import {createServer} from 'node:http';

export function sendJson(response, status, body) {
  response.writeHead(status, {'content-type': 'application/json'});
  response.end(JSON.stringify(body));
}

/** Starts a loopback server that passes `({url, headers, body}, response)` to `handleRequest`. */
export async function startMockHttpServer(handleRequest) {
  const server = createServer((request, response) => {
    const {url, headers} = request;
    const chunks = [];
    request.on('data', chunk => chunks.push(chunk));
    request.on('end', () =>
      handleRequest({url, headers, body: Buffer.concat(chunks)}, response),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  async function close() {
    server.closeAllConnections();
    await once(server.close(), 'close');
  }

  return {url: `http://127.0.0.1:${server.address().port}`, close};
}
