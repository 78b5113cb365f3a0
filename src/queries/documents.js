import {api} from './api';

export const {useGetDocumentQuery} = api.injectEndpoints({
  endpoints: build => ({
    getDocument: build.query({
      query: slug => ({url: `/documents/${encodeURIComponent(slug)}`}),
    }),
  }),
});
