import { baseApi, createPagedQuery } from './baseApi';
import { createSuccessHandler, updateCachedPost } from './postsApi';

/** @import { CommentInput } from './apiTypes' */

const PAGE_SIZE = 40;

/** Returns a thunk that edits the cached pages, and the post's count wherever it is cached. */
function updateCachedComments(postId, countChange, mutatePages) {
  return (dispatch) => {
    dispatch(
      commentsApi.util.updateQueryData('listComments', postId, ({ pages }) => {
        mutatePages(pages);
      }),
    );
    dispatch(
      updateCachedPost(postId, (post) => {
        post.commentCount += countChange;
      }),
    );
  };
}

function addCachedComment(comment) {
  return (dispatch, getState) => {
    const { data } = commentsApi.endpoints.listComments.select(comment.postId)(getState());
    // After a lost response, a refetch can list and count the comment before its retry.
    if (data?.pages.some((page) => page.items.some(({ id }) => id === comment.id))) return;
    dispatch(updateCachedComments(comment.postId, 1, (pages) => pages[0].items.push(comment)));
  };
}

function eraseCachedComment({ postId, commentId }) {
  return updateCachedComments(postId, -1, (pages) => {
    for (const comment of pages.flatMap((page) => page.items)) {
      if (comment.id === commentId) comment.status = 'deleted';
    }
  });
}

const commentsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listComments: build.infiniteQuery({
      ...createPagedQuery((postId) => ({
        url: `/posts/${postId}/comments`,
        params: { limit: PAGE_SIZE },
      })),
      providesTags: ['UserContent'],
    }),
    createComment: build.mutation({
      /** @param {{ postId: string, data: CommentInput, idempotencyKey: string }} request */
      query: ({ postId, data, idempotencyKey }) => ({
        method: 'POST',
        url: `/posts/${postId}/comments`,
        headers: { 'Idempotency-Key': idempotencyKey },
        data,
      }),
      onQueryStarted: createSuccessHandler(addCachedComment),
    }),
    deleteComment: build.mutation({
      query: ({ commentId }) => ({ method: 'DELETE', url: `/comments/${commentId}` }),
      onQueryStarted: createSuccessHandler((_data, request) => eraseCachedComment(request)),
    }),
  }),
});

export const { useCreateCommentMutation, useDeleteCommentMutation, useListCommentsInfiniteQuery } =
  commentsApi;
