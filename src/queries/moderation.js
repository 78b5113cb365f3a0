import {api, definePagedQuery} from './api';

const providesTags = ['Moderation'];

// The changed post or member also goes to the entity store, so feeds show it.
const normalizePost = post => ({result: post.id, posts: [post]});
const normalizeMember = member => ({result: member.id, members: [member]});

function defineList(build, getUrl) {
  return definePagedQuery(build, {getUrl, providesTags});
}

function defineAction(build, query, normalize) {
  return build.mutation({
    query,
    extraOptions: {normalize},
    invalidatesTags: ['Moderation'],
  });
}

export const {
  useDismissReportsMutation,
  useGetModeratedMemberQuery,
  useHidePostMutation,
  useListHiddenPostsInfiniteQuery,
  useListMemberGroupInfiniteQuery,
  useListModerationLogInfiniteQuery,
  useListReportGroupsInfiniteQuery,
  useReinstateMemberMutation,
  useRestorePostMutation,
  useSearchModeratedMembersQuery,
  useSetOfficialFlagMutation,
  useSuspendMemberMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    listReportGroups: defineList(build, () => '/moderation/reports'),
    listHiddenPosts: defineList(build, () => '/moderation/hidden-posts'),
    listMemberGroup: defineList(
      build,
      group => `/moderation/member-groups/${group}`,
    ),
    listModerationLog: defineList(build, userId =>
      userId ? `/moderation/members/${userId}/log` : '/moderation/log',
    ),
    searchModeratedMembers: build.query({
      query: text => ({url: '/moderation/members', params: {q: text}}),
      providesTags,
    }),
    getModeratedMember: build.query({
      query: userId => ({url: `/moderation/members/${userId}`}),
      providesTags,
    }),
    dismissReports: defineAction(build, reportId => ({
      method: 'PUT',
      url: `/moderation/reports/${reportId}/dismissed`,
    })),
    hidePost: defineAction(
      build,
      ({postId, reason}) => ({
        method: 'PUT',
        url: `/moderation/posts/${postId}/hidden`,
        data: {reason},
      }),
      normalizePost,
    ),
    restorePost: defineAction(
      build,
      postId => ({method: 'DELETE', url: `/moderation/posts/${postId}/hidden`}),
      normalizePost,
    ),
    suspendMember: defineAction(build, ({userId, reason}) => ({
      method: 'PUT',
      url: `/moderation/members/${userId}/suspended`,
      data: {reason},
    })),
    reinstateMember: defineAction(build, userId => ({
      method: 'DELETE',
      url: `/moderation/members/${userId}/suspended`,
    })),
    setOfficialFlag: defineAction(
      build,
      ({userId, isOfficial}) => ({
        method: 'PATCH',
        url: `/moderation/members/${userId}`,
        data: {isOfficial},
      }),
      normalizeMember,
    ),
  }),
});
