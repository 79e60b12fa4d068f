import { beforeEach, expect, it } from 'vitest';
import {
  anonymousClient,
  generatePhoneNumber,
} from '../../support/accounts.js';
import { countStatuses, sendConcurrently } from '../../support/client.js';
import { codeSender } from '../../support/server.js';

let destination;

beforeEach(async () => {
  destination = generatePhoneNumber();
  codeSender.send.mockRejectedValueOnce(new Error('gateway timeout'));
  await postCodeRequest();
});

function postCodeRequest() {
  return anonymousClient.post('/auth/code', { channel: 'phone', destination });
}

it("does not count an undelivered code towards the destination's limit", async () => {
  const responses = await sendConcurrently(6, postCodeRequest);

  expect(countStatuses(responses)).toEqual({ 200: 5, 429: 1 });
});

it('does not accept an undelivered code', async () => {
  const [{ code }] = codeSender.send.mock.lastCall;

  const response = await anonymousClient.post('/auth/verify', {
    destination,
    code,
  });

  expect(response.body.errors).toEqual([{ field: 'code', code: 'wrong_code' }]);
});
