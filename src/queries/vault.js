import {api} from './api';
import {sendRequest} from './client';

export function sendVaultWrites(writes) {
  return sendRequest({method: 'POST', url: '/vault/writes', data: {writes}});
}

export function fetchVaultChanges(sinceRevision) {
  return sendRequest({url: '/vault/changes', params: {sinceRevision}});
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
