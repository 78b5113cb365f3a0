import {api, definePagedQuery} from './api';

export const {
  useGetUnreadCountQuery,
  useListNotificationsInfiniteQuery,
  useMarkNotificationsReadMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    listNotifications: definePagedQuery(build, {
      getUrl: () => '/notifications',
      providesTags: ['Notifications', 'Blocks'],
    }),
    getUnreadCount: build.query({
      query: () => ({url: '/notifications/unread-count'}),
      transformResponse: body => body.count,
      providesTags: ['UnreadCount', 'Notifications', 'Blocks'],
    }),
    markNotificationsRead: build.mutation({
      query: through => ({
        method: 'POST',
        url: '/notifications/read',
        data: {through},
      }),
      invalidatesTags: ['UnreadCount'],
    }),
  }),
});
