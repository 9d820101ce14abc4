import { postsApi, updateCachedPost } from './postsApi';

const lastRequestsByPostId = new Map();

function showLikeState(postId, { isLiked, likeCount }) {
  return updateCachedPost(postId, (post) => {
    post.likeCount = likeCount ?? post.likeCount + Number(isLiked) - Number(post.isLiked);
    post.isLiked = isLiked;
  });
}

/** Resolves to the state that the server last confirmed, with `error` when the request failed. */
async function sendLikeRequest(dispatch, { postId, isLiked }, previousRequest) {
  const previousState = (await previousRequest) ?? { isLiked: !isLiked };
  const { data, error } = await dispatch(
    postsApi.endpoints.setPostLiked.initiate({ postId, isLiked }, { track: false }),
  );
  return error ? { ...previousState, error } : data;
}

/**
 * Returns a thunk that shows the like at once and resolves to `{ error }`. The requests for one
 * post are sent in sequence, so that quick taps cannot reach the server out of order.
 */
export function setPostLiked(postId, isLiked) {
  return async (dispatch) => {
    dispatch(showLikeState(postId, { isLiked }));
    const request = sendLikeRequest(
      dispatch,
      { postId, isLiked },
      lastRequestsByPostId.get(postId),
    );
    lastRequestsByPostId.set(postId, request);

    const { error, ...confirmedState } = await request;
    // A response that was read before the like, as after a sign-in, would overwrite it.
    if (!error) await Promise.all(dispatch(postsApi.util.getRunningQueriesThunk()));
    if (lastRequestsByPostId.get(postId) === request) {
      lastRequestsByPostId.delete(postId);
      dispatch(showLikeState(postId, confirmedState));
    }
    return { error };
  };
}
