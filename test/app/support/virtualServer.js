import {FRAGRANCES} from '../../fakeApi/fragrances';
import {applyWrites, createEmptyVault, listChanges} from '../../fakeApi/vault';

export function createUser(id) {
  return {
    id,
    handle: `member_${id}`,
    pro: {active: true, expiresAt: '2100-01-01T00:00:00.000Z'},
  };
}

/** One member's sync routes over `mergeWrites`, which the real server also runs. */
export function createVirtualServer(user, pageSize) {
  const vault = createEmptyVault();
  const options = {isPro: true, library: FRAGRANCES, pageSize};
  const routes = {
    '/me': () => user,
    '/vault/writes': ({data}) => {
      const {writes, commitId} = JSON.parse(data);
      return applyWrites(vault, writes, {...options, commitId});
    },
    '/vault/changes': ({params: {sinceRevision, commitId}}) =>
      listChanges(vault, sinceRevision, {...options, commitId}),
  };

  function handleRequest(config) {
    try {
      return {
        status: 200,
        data: JSON.stringify(routes[config.url]?.(config) ?? null),
      };
    } catch ({statusCode, code, message}) {
      return {status: statusCode, data: {code, message}};
    }
  }

  return {vault, options, routes, handleRequest};
}
