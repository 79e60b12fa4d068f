import { server } from './renderApp';

/** Keeps the first long poll pending, and returns the function that answers it with a change of `resource`. */
export function holdLongPoll() {
  let resolveBatch;
  const batch = new Promise(resolve => {
    resolveBatch = resolve;
  });
  server.setResponse('pollNotifications', ({ query }) =>
    query.cursor === '0' ? batch : new Promise(() => undefined),
  );
  return (resource, fields = {}) =>
    resolveBatch({
      items: [],
      nextCursor: '1',
      unreadCount: 0,
      changes: [{ resource, ids: null }],
      needsRefetch: false,
      nextChangeCursor: 'change-cursor-1',
      ...fields,
    });
}
