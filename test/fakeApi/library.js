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
  app.get('/fragrances/:id', ({params}) =>
    getById(state.fragrances, params.id, 'fragrance'),
  );
  registerList(app, '/popular-fragrances', ({query}) =>
    state.fragrances.filter(({tier}) => !query.tier || tier === query.tier),
  );
  registerList(app, '/search', ({query, viewer}) =>
    SEARCH_FUNCTIONS[query.type](state, foldText(query.q), viewer),
  );
}
