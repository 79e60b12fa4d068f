import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { defaultResponses } from './fixtures';
import {
  listProblemViolations,
  listResponseViolations,
  operations,
} from './openApi';

/** An HTTP server with the routes of openapi.json. It answers from fixtures, and holds no business rules. */
export class StubApiServer {
  responses = { ...defaultResponses };
  failures = {};
  requests = [];
  isReachable = true;
  /** One message for each way in which a sent response violated openapi.json. */
  schemaViolations = new Set();
  unvalidatedOperationIds = new Set();
  httpServer = createServer((request, response) =>
    this.handleRequest(request, response).catch(() => response.destroy()),
  );

  async start() {
    await once(this.httpServer.listen(0, '127.0.0.1'), 'listening');
    this.url = `http://127.0.0.1:${this.httpServer.address().port}`;
  }

  stop() {
    this.httpServer.closeAllConnections();
    this.httpServer.close();
  }

  /** While it is unreachable, every request fails and none is recorded. */
  setReachable(isReachable) {
    this.isReachable = isReachable;
  }

  /** `response` is a body, or a function from the request to a body or its promise. */
  setResponse(operationId, response) {
    this.responses[operationId] = response;
  }

  /** `failure` is 'timeout', 'disconnect', or problem details such as `{ status: 409, code }`. */
  setFailure(operationId, failure) {
    this.failures[operationId] = failure;
  }

  clearFailure(operationId) {
    delete this.failures[operationId];
  }

  /** For a test whose response is invalid on purpose, such as one from a newer server. */
  skipValidation(operationId) {
    this.unvalidatedOperationIds.add(operationId);
  }

  recordViolations(operationId, violations) {
    if (!this.unvalidatedOperationIds.has(operationId)) {
      for (const violation of violations) {
        this.schemaViolations.add(`${operationId}: ${violation}`);
      }
    }
  }

  getRequests(operationId) {
    return this.requests.filter(request => request.operationId === operationId);
  }

  async handleRequest(request, response) {
    if (!this.isReachable) {
      response.destroy();
      return;
    }
    const { pathname: path, searchParams } = new URL(request.url, this.url);
    const { operationId, successStatus } = operations.find(
      ({ method, pathPattern }) =>
        method === request.method && pathPattern.test(path),
    );
    const bodyText = await text(request);
    const body =
      bodyText && request.headers['content-type']?.includes('json')
        ? JSON.parse(bodyText)
        : bodyText;
    const recordedRequest = {
      operationId,
      path,
      query: Object.fromEntries(searchParams),
      headers: request.headers,
      body,
    };
    this.requests.push(recordedRequest);

    function sendJson(status, responseBody) {
      response
        .writeHead(status, { 'Content-Type': 'application/json' })
        .end(JSON.stringify(responseBody));
    }

    const failure = this.failures[operationId];
    const fixture = this.responses[operationId];
    if (failure === 'timeout') {
      return;
    }
    if (failure === 'disconnect') {
      response.destroy();
    } else if (failure?.code) {
      const problem = { title: 'Error', detail: 'stub failure', ...failure };
      this.recordViolations(operationId, listProblemViolations(problem));
      sendJson(problem.status, problem);
    } else if (failure) {
      // A failure without a code simulates a proxy's error response.
      sendJson(failure.status, failure);
    } else if (fixture === undefined) {
      sendJson(501, { status: 501, code: 'no_fixture' });
    } else {
      const responseBody =
        typeof fixture === 'function'
          ? await fixture(recordedRequest)
          : fixture;
      this.recordViolations(
        operationId,
        listResponseViolations(operationId, responseBody),
      );
      sendJson(successStatus, responseBody);
    }
  }
}
