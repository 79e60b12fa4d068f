import { waitFor } from '@testing-library/react-native';
import { server } from './renderApp';

/** Waits until the operation has received `requestCount` requests, and returns the body of the last. */
export async function waitForRequestBody(operationId, requestCount = 1) {
  await waitFor(() =>
    expect(server.getRequests(operationId)).toHaveLength(requestCount),
  );
  return server.getRequests(operationId).at(-1).body;
}
