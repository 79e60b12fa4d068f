import { notification } from './fixtures/notifications';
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

/** Answers the polls from cursor 0, and leaves the later ones waiting. */
export function setPendingBatch(fields = {}, isDue = Promise.resolve()) {
  const batch = {
    items: [notification],
    nextCursor: '1',
    unreadCount: 1,
    changes: [],
    needsRefetch: false,
    nextChangeCursor: 'change-cursor-1',
    ...fields,
  };
  server.setResponse('pollNotifications', ({ query }) =>
    query.cursor === '0'
      ? isDue.then(() => batch)
      : new Promise(() => undefined),
  );
}
