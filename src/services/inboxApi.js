import { baseApi, createPagedQuery } from './baseApi';

/** The inbox holds alert events and other users' comments, so it changes with both. */
const INBOX_TAGS = ['Inbox', 'Alert', 'UserContent'];

const inboxApi = baseApi.enhanceEndpoints({ addTagTypes: ['Inbox'] }).injectEndpoints({
  endpoints: (build) => ({
    listInboxItems: build.infiniteQuery({
      ...createPagedQuery(() => ({ url: '/inbox' })),
      providesTags: INBOX_TAGS,
    }),
    getUnreadCount: build.query({
      query: () => ({ url: '/inbox/unread-count' }),
      providesTags: INBOX_TAGS,
    }),
    markInboxItemRead: build.mutation({
      query: (itemId) => ({ method: 'PUT', url: `/inbox/${itemId}/read` }),
      invalidatesTags: ['Inbox'],
    }),
    markInboxRead: build.mutation({
      query: () => ({ method: 'PUT', url: '/inbox/read' }),
      invalidatesTags: ['Inbox'],
    }),
  }),
});

export const {
  useGetUnreadCountQuery,
  useListInboxItemsInfiniteQuery,
  useMarkInboxItemReadMutation,
  useMarkInboxReadMutation,
} = inboxApi;
