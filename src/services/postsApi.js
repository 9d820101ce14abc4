import { baseApi, createPagedQuery } from './baseApi';

/** @import { PostInput } from './apiTypes' */

/** `isOwn` selects the member's posts and `campsiteId` a campsite's; otherwise it is a feed. */
function getListRequest({ isOwn, campsiteId, ...params }) {
  if (isOwn) return { url: '/me/posts', params };
  return { url: campsiteId ? `/campsites/${campsiteId}/posts` : '/posts', params };
}

export const postsApi = baseApi.enhanceEndpoints({ addTagTypes: ['PostList'] }).injectEndpoints({
  endpoints: (build) => ({
    listPosts: build.infiniteQuery({
      ...createPagedQuery(getListRequest),
      providesTags: ['UserContent', 'PostList'],
    }),
    getPost: build.query({
      query: (postId) => ({ url: `/posts/${encodeURIComponent(postId)}` }),
      providesTags: ['UserContent'],
      onQueryStarted: createSuccessHandler((post) =>
        updateCachedPost(post.id, (cachedPost) => Object.assign(cachedPost, post)),
      ),
    }),
    createPost: build.mutation({
      /** @param {{ data: PostInput, idempotencyKey: string }} request */
      query: ({ data, idempotencyKey }) => ({
        method: 'POST',
        url: '/posts',
        headers: { 'Idempotency-Key': idempotencyKey },
        data,
      }),
      invalidatesTags: (post) => (post ? ['PostList'] : []),
      onQueryStarted: createSuccessHandler(cachePost),
    }),
    updatePost: build.mutation({
      /** @param {{ postId: string, data: PostInput }} request */
      query: ({ postId, data }) => ({ method: 'PUT', url: `/posts/${postId}`, data }),
      // A new topic or campsite tag moves the post between lists.
      invalidatesTags: (post) => (post ? ['PostList'] : []),
      onQueryStarted: createSuccessHandler(cachePost),
    }),
    deletePost: build.mutation({
      query: (postId) => ({ method: 'DELETE', url: `/posts/${postId}` }),
      invalidatesTags: ['PostList'],
    }),
    setPostLiked: build.mutation({
      query: ({ postId, isLiked }) => ({
        method: isLiked ? 'PUT' : 'DELETE',
        url: `/posts/${postId}/like`,
      }),
    }),
  }),
});

/** Returns an `onQueryStarted` that dispatches `createAction(data, argument)` after a success. */
export function createSuccessHandler(createAction) {
  return (argument, { dispatch, queryFulfilled }) =>
    queryFulfilled.then(
      ({ data }) => dispatch(createAction(data, argument)),
      // The caller of the endpoint reports the error.
      () => {},
    );
}

function cachePost(post) {
  return postsApi.util.upsertQueryData('getPost', post.id, post);
}

/** Returns a thunk that applies `mutatePost` to the post's own entry and to every cached list. */
export function updateCachedPost(postId, mutatePost) {
  const { selectCachedArgsForQuery, updateQueryData } = postsApi.util;

  function mutateEntry(post) {
    mutatePost(post);
  }

  function mutateList({ pages }) {
    const post = pages.flatMap((page) => page.items).find(({ id }) => id === postId);
    if (post) mutatePost(post);
  }

  return (dispatch, getState) => {
    dispatch(updateQueryData('getPost', postId, mutateEntry));
    for (const listArgument of selectCachedArgsForQuery(getState(), 'listPosts')) {
      dispatch(updateQueryData('listPosts', listArgument, mutateList));
    }
  };
}

export const {
  useCreatePostMutation,
  useDeletePostMutation,
  useGetPostQuery,
  useListPostsInfiniteQuery,
  useUpdatePostMutation,
} = postsApi;
