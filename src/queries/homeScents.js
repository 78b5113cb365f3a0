import {api} from './api';

export const {useListHomeScentMatchesQuery} = api.injectEndpoints({
  endpoints: build => ({
    listHomeScentMatches: build.query({
      query: profile => ({
        method: 'POST',
        url: '/home-scents/matches',
        data: {profile},
      }),
    }),
  }),
});
