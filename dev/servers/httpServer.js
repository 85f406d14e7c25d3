import { once } from 'node:events';
import { createServer } from 'node:http';
import { getOrigin, HOST } from '../environment/addresses.js';

export function sendJson(response, statusCode, body) {
  response.writeHead(statusCode, { 'content-type': 'application/json' }).end(JSON.stringify(body));
}

/**
 * Serves `handleRequest(request, response, url)` on the loopback interface, with CORS for the browser preview.
 * Port 0 selects a free port. Returns `{origin, close}`.
 */
export async function startHttpServer(port, handleRequest) {
  const server = createServer(async (request, response) => {
    response.setHeader('access-control-allow-origin', request.headers.origin ?? '*');
    response.setHeader(
      'access-control-allow-headers',
      request.headers['access-control-request-headers'] ?? '',
    );
    response.setHeader('access-control-allow-methods', 'GET, POST, PUT, DELETE');
    response.setHeader('access-control-max-age', '600');
    try {
      if (request.method === 'OPTIONS') response.writeHead(204).end();
      else await handleRequest(request, response, new URL(request.url, origin));
    } catch (error) {
      if (response.headersSent) response.destroy();
      else sendJson(response, 500, { error: error.message });
    }
  });
  await once(server.listen(port, HOST), 'listening');
  const origin = getOrigin(server.address().port);
  const close = () =>
    new Promise((resolve) => {
      server.close(resolve);
      server.closeAllConnections();
    });
  return { origin, close };
}
