import { baseApi } from './baseApi';

/** @import { ChatMessagePage } from './apiTypes' */

const PAGE_SIZE = 50;
/** A room that is further behind starts again from the latest page. */
const MAX_CATCH_UP_REVISION_COUNT = 500;

export const chatApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    // A mutation, because a query could share a response that predates the socket's connection.
    listMessages: build.mutation({
      query: ({ campsiteId, ...params }) => ({
        url: `/campsites/${campsiteId}/messages`,
        params: { ...params, limit: PAGE_SIZE },
      }),
    }),
    deleteMessage: build.mutation({
      query: (messageId) => ({ method: 'DELETE', url: `/messages/${messageId}` }),
    }),
  }),
});

export const { useDeleteMessageMutation, useListMessagesMutation } = chatApi;

/** @returns {Promise<ChatMessagePage>} */
function fetchPage(dispatch, params) {
  return dispatch(chatApi.endpoints.listMessages.initiate(params, { track: false })).unwrap();
}

async function fetchChanges(dispatch, campsiteId, revision) {
  const messages = [];
  let cursor = revision;
  while (cursor !== null) {
    const page = await fetchPage(dispatch, { campsiteId, direction: 'forward', cursor });
    messages.push(...page.items);
    cursor = page.nextCursor;
  }
  return messages;
}

/**
 * Fetches the latest page, which also brings its authors up to date. With `isContinuation`, the
 * result includes every change after `knownRevision`.
 */
export async function fetchRoomUpdate(dispatch, campsiteId, knownRevision) {
  const { items, nextCursor, revision } = await fetchPage(dispatch, { campsiteId });
  const missedCount = knownRevision === null ? Infinity : revision - knownRevision;
  // missedCount is negative after the server's database was restored from a backup.
  const isContinuation = missedCount >= 0 && missedCount <= MAX_CATCH_UP_REVISION_COUNT;
  const includedCount = items.filter(
    (message) => message.revision > knownRevision && message.revision <= revision,
  ).length;
  const hasOtherChanges = isContinuation && includedCount < missedCount;
  const changes = hasOtherChanges ? await fetchChanges(dispatch, campsiteId, knownRevision) : [];

  return {
    messages: [...items, ...changes],
    revision,
    oldestSequence: Number(nextCursor ?? 0),
    isContinuation,
  };
}
