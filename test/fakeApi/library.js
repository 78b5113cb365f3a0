import {
  findDupes,
  findResemblances,
  limitDupesToPlan,
} from '@spritzfolk/rules/dupes';
import {FEATURED_TAGS, normalizeTag} from '@spritzfolk/rules/tags';
import {foldText} from '@spritzfolk/rules/text';

import {getById} from './errors.js';
import {listVisibleUsers, serializeMember} from './members.js';
import {listVisiblePosts} from './posts.js';
import {registerList} from './routeHelpers.js';

const SEARCH_FUNCTIONS = {
  fragrances: (state, text) =>
    state.fragrances.filter(({house, name}) =>
      foldText(`${house} ${name}`).includes(text),
    ),
  people: (state, text, viewer) =>
    listVisibleUsers(state, viewer)
      .filter(user =>
        foldText(`@${user.handle} ${user.displayName}`).includes(text),
      )
      .map(user => serializeMember(state, user, viewer)),
  tags(state, text, viewer) {
    const usedTags = listVisiblePosts(state, viewer).flatMap(post => post.tags);
    return [...new Set([...usedTags, ...FEATURED_TAGS.map(({tag}) => tag)])]
      .filter(tag => tag.startsWith(normalizeTag(text)))
      .map(tag => ({
        tag,
        postCount: usedTags.filter(usedTag => usedTag === tag).length,
      }));
  },
};

export function registerLibraryRoutes(app, state) {
  const getFragrance = ({id}) => getById(state.fragrances, id, 'fragrance');

  app.get('/fragrances/:id', ({params}) => getFragrance(params));
  app.get('/fragrances/:id/dupes', ({params, viewer}) => {
    const dupes = findDupes(getFragrance(params), state.fragrances);
    return {...limitDupesToPlan(dupes, viewer.pro.active), nextCursor: null};
  });
  app.get('/fragrances/:id/resemblances', ({params, viewer}) =>
    findResemblances(getFragrance(params), state.fragrances, viewer.pro.active),
  );
  registerList(app, '/popular-fragrances', ({query}) =>
    state.fragrances.filter(({tier}) => !query.tier || tier === query.tier),
  );
  registerList(app, '/search', ({query, viewer}) =>
    SEARCH_FUNCTIONS[query.type](state, foldText(query.q), viewer),
  );
}
