export const selectPost = (state, postId) => state.entities.posts[postId];
export const selectMember = (state, userId) => state.entities.members[userId];

/** The post whose content a list entry shows: for a repost, its original. */
export function selectDisplayedPost(state, postId) {
  const post = selectPost(state, postId);
  return post?.repostOfId ? selectPost(state, post.repostOfId) : post;
}
