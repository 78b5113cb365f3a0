import {api, createPageNormalizer, definePagedQuery} from './api';

const normalize = createPageNormalizer('members');

export const membersApi = api.injectEndpoints({
  endpoints: build => ({
    getMember: build.query({
      query: ({userId, handle}) => ({
        url: userId
          ? `/users/${userId}`
          : `/handles/${encodeURIComponent(handle)}`,
      }),
      extraOptions: {
        normalize: member => ({result: member.id, members: [member]}),
      },
      providesTags: ['Follows'],
    }),
    listConnections: definePagedQuery(build, {
      getUrl: ({userId, relation}) => `/users/${userId}/${relation}`,
      normalize,
    }),
    listSuggestedMembers: build.query({
      query: () => ({url: '/me/suggested-members'}),
      extraOptions: {normalize},
      providesTags: ['Blocks'],
    }),
    listBlockedMembers: definePagedQuery(build, {
      getUrl: () => '/me/blocks',
      providesTags: ['Blocks'],
    }),
    blockMember: build.mutation({
      query: userId => ({method: 'PUT', url: `/users/${userId}/block`}),
      invalidatesTags: ['Blocks', 'Follows'],
    }),
    unblockMember: build.mutation({
      query: userId => ({method: 'DELETE', url: `/users/${userId}/block`}),
      invalidatesTags: ['Blocks', 'Bookmarks', 'Follows', 'Posts', 'Reposts'],
    }),
  }),
});

export const {
  useBlockMemberMutation,
  useGetMemberQuery,
  useListBlockedMembersInfiniteQuery,
  useListConnectionsInfiniteQuery,
  useListSuggestedMembersQuery,
  useUnblockMemberMutation,
} = membersApi;
