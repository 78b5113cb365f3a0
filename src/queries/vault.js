import {api} from './api';
import {sendRequest} from './client';

export function sendVaultWrites(writes, {commitId}) {
  return sendRequest({
    method: 'POST',
    url: '/vault/writes',
    data: {writes, commitId},
  });
}

export function fetchVaultChanges({revision, commitId}) {
  return sendRequest({
    url: '/vault/changes',
    params: {sinceRevision: revision, commitId},
  });
}

export function fetchVaultFragrances(cursor) {
  return sendRequest({url: '/vault/fragrances', params: {cursor}});
}

export const vaultApi = api.injectEndpoints({
  endpoints: build => ({
    getValueHistory: build.query({
      query: () => ({url: '/vault/value-history'}),
    }),
  }),
});

export const {useGetValueHistoryQuery} = vaultApi;
