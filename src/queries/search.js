import {api, createPageNormalizer} from './api';

function defineSearch(build, type, normalize) {
  return build.query({
    query: text => ({url: '/search', params: {type, q: text}}),
    extraOptions: {normalize},
  });
}

export const {
  useSearchFragrancesQuery,
  useSearchPeopleQuery,
  useSearchTagsQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    searchPeople: defineSearch(
      build,
      'people',
      createPageNormalizer('members'),
    ),
    searchFragrances: defineSearch(build, 'fragrances'),
    searchTags: defineSearch(build, 'tags'),
  }),
});
