import { expect, it } from 'vitest';
import { createLogger } from '../../src/logger.js';
import { generatePhoneNumber } from '../support/accounts.js';
import { createClient } from '../support/client.js';
import { codeSender, startTestServer } from '../support/server.js';

let logEntries = [];
const client = createClient({
  server: await startTestServer({
    logger: createLogger('info', {
      write: line => logEntries.push(JSON.parse(line)),
    }),
  }),
});

/** The service, the error handler and the request logger each log one line. */
function sendFailingRequest() {
  logEntries = [];
  codeSender.send.mockRejectedValueOnce(new Error('the gateway is down'));
  return client.post('/auth/code', {
    channel: 'phone',
    destination: generatePhoneNumber(),
  });
}

it('returns the request id in the header and the body of a 5xx response', async () => {
  const { headers, body } = await sendFailingRequest();

  expect(body).toMatchObject({ status: 502, requestId: expect.any(String) });
  expect(headers['x-request-id']).toBe(body.requestId);
});

it('adds the request id to each log line of the request', async () => {
  const { requestId } = (await sendFailingRequest()).body;

  expect(logEntries.map(entry => entry.requestId)).toEqual([
    requestId,
    requestId,
    requestId,
  ]);
});
