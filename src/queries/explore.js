import {api} from './api';

export const {useGetTrendingQuery, useListPopularFragrancesQuery} =
  api.injectEndpoints({
    endpoints: build => ({
      getTrending: build.query({query: () => ({url: '/trending'})}),
      listPopularFragrances: build.query({
        query: tier => ({url: '/popular-fragrances', params: {tier}}),
      }),
    }),
  });
