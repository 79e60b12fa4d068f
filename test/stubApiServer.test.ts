import axios from 'axios';
import { defaultResponses } from './support/fixtures';
import { notification } from './support/fixtures/notifications';
import { listResponseViolations } from './support/openApi';
import { StubApiServer } from './support/StubApiServer';

describe('response validation', () => {
  let server;

  beforeEach(async () => {
    server = new StubApiServer();
    await server.start();
  });

  afterEach(() => server.stop());

  async function collectInboxViolations() {
    await axios.get(`${server.url}/me/notifications`, { validateStatus: null });
    return [...server.schemaViolations];
  }

  it.each([
    ['a missing field', { readAt: undefined }, "required property 'readAt'"],
    ['a wrong type', { recordId: 7 }, 'recordId must be string'],
    ['a value outside an enum', { code: 'other' }, 'code must be equal to one'],
    ['a malformed instant', { createdAt: 'today' }, 'createdAt must match'],
  ])('reports %s', async (_title, fields, expectedMessage) => {
    server.setResponse('listInbox', {
      items: [{ ...notification, ...fields }],
      nextCursor: null,
    });

    expect(await collectInboxViolations()).toEqual([
      expect.stringContaining(expectedMessage),
    ]);
  });

  it('reports an undeclared error code', async () => {
    server.setFailure('listInbox', { status: 409, code: 'other' });

    expect(await collectInboxViolations()).toEqual([
      expect.stringContaining('code must be equal to one'),
    ]);
  });
});

it('has static default responses that match openapi.json', () => {
  const violations = Object.entries(defaultResponses)
    .filter(([, response]) => typeof response !== 'function')
    .flatMap(([operationId, response]) =>
      listResponseViolations(operationId, response).map(
        violation => `${operationId}: ${violation}`,
      ),
    );

  expect(violations).toEqual([]);
});
