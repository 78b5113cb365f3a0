import {api} from './api';

// `isPro` is part of an argument only so that a purchase changes the cache key.
export const {
  useGetFragranceQuery,
  useGetResemblancesQuery,
  useListDupesQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    getFragrance: build.query({
      query: fragranceId => ({url: `/fragrances/${fragranceId}`}),
    }),
    /** Argument: `{fragranceId, isPro}`. */
    getResemblances: build.query({
      query: ({fragranceId}) => ({
        url: `/fragrances/${fragranceId}/resemblances`,
      }),
    }),
    /** Argument: `{fragranceId, isPro}`. */
    listDupes: build.query({
      query: ({fragranceId}) => ({url: `/fragrances/${fragranceId}/dupes`}),
    }),
  }),
});
