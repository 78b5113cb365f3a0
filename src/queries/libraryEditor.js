import {api} from './api';

function defineList(build, url) {
  return build.query({query: () => ({url}), providesTags: ['Moderation']});
}

function defineWrite(build, query) {
  return build.mutation({query, invalidatesTags: ['Moderation']});
}

export const {
  useAddLibraryEntryMutation,
  useApproveSuggestionMutation,
  useDeclineSuggestionMutation,
  useEditLibraryEntryMutation,
  useGetLibraryEntryQuery,
  useListRetiredEntriesQuery,
  useListSuggestionsQuery,
  useMatchSuggestionMutation,
  useMergeLibraryEntriesMutation,
  useSetEntryRetiredMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    getLibraryEntry: build.query({
      query: fragranceId => ({url: `/moderation/fragrances/${fragranceId}`}),
      providesTags: ['Moderation'],
      // The form takes its values once, so it must not start from a cached entry.
      keepUnusedDataFor: 0,
    }),
    listRetiredEntries: defineList(build, '/moderation/retired-fragrances'),
    listSuggestions: defineList(build, '/moderation/suggestions'),
    addLibraryEntry: defineWrite(build, entry => ({
      method: 'POST',
      url: '/moderation/fragrances',
      data: entry,
    })),
    editLibraryEntry: defineWrite(build, ({fragranceId, entry}) => ({
      method: 'PUT',
      url: `/moderation/fragrances/${fragranceId}`,
      data: entry,
    })),
    setEntryRetired: defineWrite(build, ({fragranceId, isRetired}) => ({
      method: 'PATCH',
      url: `/moderation/fragrances/${fragranceId}`,
      data: {isRetired},
    })),
    mergeLibraryEntries: defineWrite(build, ({duplicateId, fragranceId}) => ({
      method: 'POST',
      url: `/moderation/fragrances/${duplicateId}/merge`,
      data: {fragranceId},
    })),
    approveSuggestion: defineWrite(build, ({suggestionId, entry}) => ({
      method: 'POST',
      url: `/moderation/suggestions/${suggestionId}/approve`,
      data: entry,
    })),
    matchSuggestion: defineWrite(build, ({suggestionId, fragranceId}) => ({
      method: 'POST',
      url: `/moderation/suggestions/${suggestionId}/match`,
      data: {fragranceId},
    })),
    declineSuggestion: defineWrite(build, suggestionId => ({
      method: 'DELETE',
      url: `/moderation/suggestions/${suggestionId}`,
    })),
  }),
});
