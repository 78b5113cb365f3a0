import {createError} from '../../fakeApi/errors';
import {
  app,
  deferResponse,
  goOnline,
  phone,
  selectState,
  server,
  USER,
} from '../support/startPhone';

describe('a draft whose post was created but whose response was lost', () => {
  let posts;

  function createPost({data}) {
    const {clientId, text} = JSON.parse(data);
    if (!posts.some(({id}) => id === clientId)) {
      posts.push({
        id: clientId,
        author: USER,
        text,
        media: [],
        fragranceIds: [],
      });
    }
    const post = posts.find(({id}) => id === clientId);
    if (post.state === 'deleted') {
      throw createError(404, 'not_found', 'This post isn’t available.');
    }
    return post;
  }

  const editDraft = text => phone.dispatch(app.draftChanged('post', {text}));
  const submitDraft = () =>
    phone.dispatch(app.submissionRequested({draftKey: 'post'}));

  beforeEach(async () => {
    posts = [];
    server.routes['/posts'] = createPost;
    phone.handleRequest = config => {
      server.handleRequest(config);
      throw new Error('Response dropped');
    };
    await editDraft('Original');
    await submitDraft();
    goOnline();
  });

  test('makes one post when it is sent again unchanged', async () => {
    await submitDraft();
    expect(posts).toHaveLength(1);
    expect(selectState(app.selectDrafts)).toEqual({});
  });

  test('keeps an edit and reports the earlier post', async () => {
    await editDraft('Edited');
    await submitDraft();
    expect(selectState(app.selectDraft, 'post').text).toBe('Edited');
    expect(selectState(app.selectSubmission, 'post').errorMessage).toMatch(
      /earlier version/,
    );
  });

  test('publishes the edit once the member confirms', async () => {
    await editDraft('Edited');
    await submitDraft();
    await submitDraft();
    expect(posts).toMatchObject([{text: 'Original'}, {text: 'Edited'}]);
  });

  test('is published again after that post is deleted', async () => {
    posts[0].state = 'deleted';
    await submitDraft();
    expect(posts).toHaveLength(2);
    expect(selectState(app.selectDrafts)).toEqual({});
  });
});

describe('cached posts', () => {
  const AUTHOR = {id: '2', handle: 'oud_fan'};
  const POST = {id: '7', author: AUTHOR, state: 'visible'};
  const {blockMember, deletePost, getUnreadCount, listFeed, unblockMember} =
    app.feedsApi.endpoints;

  beforeEach(() => {
    server.routes['/feeds/for-you'] = () => ({items: [POST], nextCursor: null});
  });

  test.each([
    ['a block', blockMember.initiate(AUTHOR.id)],
    ['a deletion', deletePost.initiate(POST.id)],
  ])('are not restored by a response that predates %s', async (_, removal) => {
    const deliverResponse = deferResponse('/feeds/for-you');
    await phone.dispatch(listFeed.initiate('for-you'));
    await jest.advanceTimersByTimeAsync(100);
    await phone.dispatch(removal);
    await deliverResponse();
    expect(selectState(app.selectPost, POST.id)).toBeUndefined();
  });

  test('return after an unblock', async () => {
    server.routes['/me/bookmarks'] = server.routes['/feeds/for-you'];
    await phone.dispatch(app.postsApi.endpoints.listBookmarks.initiate());
    await phone.dispatch(blockMember.initiate(AUTHOR.id));
    await phone.dispatch(unblockMember.initiate(AUTHOR.id));
    expect(selectState(app.selectPost, POST.id)).toBeDefined();
  });

  test('leave the unread count when deleted', async () => {
    server.routes['/notifications/unread-count'] = jest
      .fn(() => ({count: 0}))
      .mockReturnValueOnce({count: 1});
    await phone.dispatch(getUnreadCount.initiate());
    await phone.dispatch(deletePost.initiate(POST.id));
    expect(selectState(getUnreadCount.select()).data).toBe(0);
  });
});
