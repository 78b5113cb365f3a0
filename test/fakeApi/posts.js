import {randomUUID} from 'node:crypto';

import {buildPostText, validatePostContent} from '@spritzfolk/rules/posts';
import {scorePost} from '@spritzfolk/rules/ranking';
import {extractTags, SOTD_TAG} from '@spritzfolk/rules/tags';

import {assertValid, getById} from './errors.js';
import {addNotification, listVisibleUsers, serializeMember} from './members.js';
import {registerList, registerToggle} from './routeHelpers.js';

function serializePhoto(id, altText = '') {
  const url = `https://media.invalid/${id}`;
  return {
    id,
    kind: 'photo',
    url: `${url}/full.jpg`,
    feedUrl: `${url}/feed.jpg`,
    width: 400,
    height: 300,
    durationS: null,
    altText,
  };
}

export function listVisiblePosts(state, viewer) {
  const authors = listVisibleUsers(state, viewer);
  return state.posts.filter(
    post => post.state === 'visible' && authors.includes(post.author),
  );
}

export function serializePost(
  state,
  {author, likerIds, reposterIds, bookmarkerIds, ...post},
  viewer,
) {
  const quoted = listVisiblePosts(state, viewer).find(
    ({id}) => id === post.quoteOfId,
  );
  return {
    ...post,
    clientId: undefined,
    authorId: author.id,
    author: serializeMember(state, author, viewer),
    fragrances: post.fragranceIds.map(id =>
      getById(state.fragrances, id, 'fragrance'),
    ),
    isSotd: post.tags.includes(SOTD_TAG),
    quoteOf: quoted ? serializePost(state, quoted, viewer) : null,
    repostOfId: null,
    repostOf: null,
    likeCount: likerIds.size,
    repostCount: reposterIds.size,
    replyCount: state.posts.filter(
      reply => reply.replyToId === post.id && reply.state === 'visible',
    ).length,
    isLiked: likerIds.has(viewer.id),
    isReposted: reposterIds.has(viewer.id),
    isBookmarked: bookmarkerIds.has(viewer.id),
  };
}

function createPost(state, author, input) {
  const {
    clientId,
    mediaIds = [],
    altTexts = [],
    fragranceIds = [],
    replyToId = null,
    quoteOfId = null,
  } = input;
  const text = buildPostText(input);
  assertValid(
    validatePostContent({
      text,
      attachmentCount: mediaIds.length + fragranceIds.length,
    }),
  );
  const post = {
    id: String(state.posts.length + 1),
    clientId,
    author,
    text,
    tags: extractTags(text),
    media: mediaIds.map((id, index) => serializePhoto(id, altTexts[index])),
    fragranceIds,
    replyToId,
    quoteOfId,
    state: 'visible',
    hiddenReason: null,
    createdAt: new Date().toISOString(),
    likerIds: new Set(),
    reposterIds: new Set(),
    bookmarkerIds: new Set(),
  };
  state.posts.unshift(post);
  if (replyToId) {
    const recipient = getById(state.posts, replyToId, 'post').author;
    addNotification(state, {type: 'reply', actor: author, recipient, post});
  }
  return post;
}

export function registerPostRoutes(app, state) {
  const getPost = ({viewer, params}) =>
    getById(listVisiblePosts(state, viewer), params.id, 'post');
  const listPosts = (request, isListed) =>
    listVisiblePosts(state, request.viewer)
      .filter(post => isListed(post, request))
      .map(post => serializePost(state, post, request.viewer));
  const registerPostList = (url, isListed) =>
    registerList(app, url, request => listPosts(request, isListed));
  const getScore = post => scorePost(post, {ageHours: 0});

  app.post('/media', () => serializePhoto(randomUUID()));
  app.post('/posts', ({viewer, body}) => {
    const existing = state.posts.find(post => post.clientId === body.clientId);
    return serializePost(
      state,
      existing ?? createPost(state, viewer, body),
      viewer,
    );
  });
  app.get('/posts/:id', request =>
    serializePost(state, getPost(request), request.viewer),
  );
  app.delete('/posts/:id', (request, reply) => {
    getPost(request).state = 'deleted';
    reply.code(204).send();
  });
  // Trends come from a scheduled job, and the fake runs no jobs.
  app.get('/trending', () => ({tags: [], fragrances: []}));

  registerList(app, '/feeds/for-you', request =>
    listPosts(request, post => !post.replyToId).sort(
      (a, b) => getScore(b) - getScore(a),
    ),
  );
  registerList(app, '/posts/:id/replies', request =>
    listPosts(request, post => post.replyToId === request.params.id).reverse(),
  );
  registerList(app, '/posts/:id/parents', request => {
    const {replyToId} = getPost(request);
    const [parent = null] = listPosts(request, post => post.id === replyToId);
    return replyToId ? [{id: replyToId, post: parent}] : [];
  });
  registerPostList(
    '/feeds/following',
    (post, {viewer}) =>
      !post.replyToId && post.author.followerIds.has(viewer.id),
  );
  registerPostList('/tags/:tag/posts', (post, {params}) =>
    post.tags.includes(params.tag),
  );
  registerPostList('/fragrances/:id/posts', (post, {params}) =>
    post.fragranceIds.includes(params.id),
  );
  registerPostList(
    '/users/:id/posts',
    (post, {params}) => post.author.id === params.id,
  );
  registerPostList('/users/:id/reposts', (post, {params}) =>
    post.reposterIds.has(params.id),
  );
  registerPostList('/me/bookmarks', (post, {viewer}) =>
    post.bookmarkerIds.has(viewer.id),
  );

  registerToggle(
    app,
    '/posts/:id/bookmark',
    request => getPost(request).bookmarkerIds,
  );
  registerToggle(
    app,
    '/posts/:id/repost',
    request => getPost(request).reposterIds,
  );
  registerToggle(
    app,
    '/posts/:id/like',
    request => getPost(request).likerIds,
    request => {
      const post = getPost(request);
      addNotification(state, {
        type: 'like',
        actor: request.viewer,
        recipient: post.author,
        post,
      });
    },
  );
}
