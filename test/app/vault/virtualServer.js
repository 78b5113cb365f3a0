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
    '/vault/writes': ({data}) =>
      applyWrites(vault, JSON.parse(data).writes, options),
    '/vault/changes': ({params}) =>
      listChanges(vault, params.sinceRevision, options),
  };
  return {
    vault,
    options,
    handleRequest: config => ({
      status: 200,
      data: JSON.stringify(routes[config.url]?.(config)),
    }),
  };
}
