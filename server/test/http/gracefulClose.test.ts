import { once } from 'node:events';
import { createServer } from 'node:http';
import { connect } from 'node:net';
import { expect, it } from 'vitest';
import { prepareGracefulClose } from '../../src/http/gracefulClose.js';

/** The server leaves each response open for the test to end. */
async function startHttpServer() {
  const server = createServer().listen(0, '127.0.0.1');
  const closeServer = prepareGracefulClose(server);
  await once(server, 'listening');
  return { server, port: server.address().port, closeServer };
}

async function fetchWhileClosing() {
  const { server, port, closeServer } = await startHttpServer();
  const response = fetch(`http://127.0.0.1:${port}`);
  const [, serverResponse] = await once(server, 'request');
  const closed = closeServer();
  serverResponse.end('finished');
  await closed;
  return response;
}

it('finishes a running request', async () => {
  const response = await fetchWhileClosing();

  expect(await response.text()).toBe('finished');
});

it('sets Connection: close on the response to a running request', async () => {
  const response = await fetchWhileClosing();

  expect(response.headers.get('Connection')).toBe('close');
});

it('does not wait for a connection that has sent no request', async () => {
  const { server, port, closeServer } = await startHttpServer();
  connect(port, '127.0.0.1');
  const [socket] = await once(server, 'connection');

  await closeServer();

  expect(socket.destroyed).toBe(true);
});
