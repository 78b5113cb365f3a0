import {api, createPageNormalizer, definePagedQuery} from './api';
import {sendRequest} from './client';

export function createPost(newPost) {
  return sendRequest({method: 'POST', url: '/posts', data: newPost});
}

function definePostList(build, getUrl, tag = 'Posts') {
  return definePagedQuery(build, {
    getUrl,
    normalize: createPageNormalizer('posts'),
    providesTags: [tag],
  });
}

export const postsApi = api.injectEndpoints({
  endpoints: build => ({
    getPost: build.query({
      query: postId => ({url: `/posts/${encodeURIComponent(postId)}`}),
      extraOptions: {
        normalize: post => ({result: post.id, posts: [post]}),
      },
      providesTags: ['Posts'],
    }),
    listParents: build.query({
      query: postId => ({url: `/posts/${postId}/parents`}),
      extraOptions: {
        normalize: ({items}) => ({
          result: items.map(item => item.id),
          posts: items.flatMap(item => item.post ?? []),
          unavailablePostIds: items
            .filter(item => !item.post)
            .map(item => item.id),
        }),
      },
    }),
    listReplies: definePostList(build, postId => `/posts/${postId}/replies`),
    listTagPosts: definePostList(
      build,
      tag => `/tags/${encodeURIComponent(tag)}/posts`,
    ),
    listFragrancePosts: definePostList(
      build,
      fragranceId => `/fragrances/${fragranceId}/posts`,
    ),
    listMemberPosts: definePostList(build, userId => `/users/${userId}/posts`),
    listMemberReposts: definePostList(
      build,
      userId => `/users/${userId}/reposts`,
      'Reposts',
    ),
    listBookmarks: definePostList(build, () => '/me/bookmarks', 'Bookmarks'),
    deletePost: build.mutation({
      query: postId => ({method: 'DELETE', url: `/posts/${postId}`}),
      invalidatesTags: ['Notifications'],
    }),
  }),
});

export const {
  useDeletePostMutation,
  useGetPostQuery,
  useListBookmarksInfiniteQuery,
  useListFragrancePostsInfiniteQuery,
  useListMemberPostsInfiniteQuery,
  useListMemberRepostsInfiniteQuery,
  useListParentsQuery,
  useListRepliesInfiniteQuery,
  useListTagPostsInfiniteQuery,
} = postsApi;
