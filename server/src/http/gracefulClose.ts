import { once } from 'node:events';
import type { Server, ServerResponse } from 'node:http';

function disableKeepAlive(response: ServerResponse): void {
  if (!response.headersSent) {
    response.setHeader('Connection', 'close');
  }
}

/**
 * Returns a function that closes `server` once its running requests have
 * finished. `server.close` alone also waits for keep-alive connections, and
 * waits forever for a connection that never sends a request.
 */
export function prepareGracefulClose(server: Server): () => Promise<void> {
  const openResponses = new Set<ServerResponse>();

  function closeConnectionsIfDrained(): void {
    if (!server.listening && openResponses.size === 0) {
      server.closeAllConnections();
    }
  }

  server.prependListener('request', (_request, response) => {
    if (!server.listening) {
      disableKeepAlive(response);
    }
    openResponses.add(response);
    response.once('close', () => {
      openResponses.delete(response);
      closeConnectionsIfDrained();
    });
  });

  return async () => {
    server.close();
    openResponses.forEach(disableKeepAlive);
    closeConnectionsIfDrained();
    await once(server, 'close');
  };
}
