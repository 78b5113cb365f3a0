import {buildAppLink} from '@spritzfolk/rules/links';
import {PAGE_SIZE} from '@spritzfolk/rules/posts';
import {
  cleanup,
  fireEvent,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';

import {getMemberKey, readJson} from '../../../src/store/storage';
import {createError} from '../../fakeApi/errors';
import {
  deferRequests,
  device,
  expectRole,
  expectText,
  failRequests,
  fakeApi,
  fillField,
  renderApp,
  tapButton,
  waitForRequest,
} from '../support/renderApp';

const FIRST_PAGE_REQUEST = 'GET /feeds/for-you';
const SECOND_PAGE_REQUEST = `${FIRST_PAGE_REQUEST}?cursor=${PAGE_SIZE}`;

let member;

beforeEach(async () => {
  member = await fakeApi.createMember();
});

function countRequests(requestLine) {
  return fakeApi.requests.filter(line => line === requestLine).length;
}

function waitForRequestCount(requestLine, expectedCount) {
  return waitFor(() => expect(countRequests(requestLine)).toBe(expectedCount));
}

describe('a feed of two pages', () => {
  beforeEach(async () => {
    for (let index = 0; index <= PAGE_SIZE; index++) {
      await member.createPost(`Post ${index}`);
    }
  });

  test('loads its second page if the end was reached on the cached first page', async () => {
    await renderApp(member);
    await waitFor(async () =>
      expect(await readJson(getMemberKey(member.id, 'feeds'))).toHaveProperty(
        'feeds.for-you',
      ),
    );
    await waitForRequest(SECOND_PAGE_REQUEST);
    cleanup();

    const firstPage = deferRequests(FIRST_PAGE_REQUEST);
    await renderApp(member);
    await screen.findAllByText(/^Post \d/);
    firstPage.resolve();
    await waitForRequestCount(SECOND_PAGE_REQUEST, 2);
  });

  test('keeps its first page when the second is retried after a lost connection', async () => {
    fakeApi.intercept((requestLine, request) => {
      if (requestLine === SECOND_PAGE_REQUEST) {
        fakeApi.intercept(null);
        request.socket.destroy();
      }
    });
    await renderApp(member);
    await waitForRequestCount(SECOND_PAGE_REQUEST, 2);
    expect(countRequests(FIRST_PAGE_REQUEST)).toBe(1);
  });
});

describe('the Composer', () => {
  test('reports a failure that follows its closing, and reopens the draft', async () => {
    const creation = deferRequests('POST /posts');
    await renderApp(member);
    await tapButton('New post');
    await fillField('Post text', 'Vetiver weather');
    await tapButton(/^Post$/);
    await waitForRequest('POST /posts');
    await tapButton('Close');
    await expectRole('button', 'New post');
    creation.reject(createError(503, 'unavailable', 'Try again in a moment.'));

    await tapButton('Open draft');
    expect(await screen.findByLabelText('Post text')).toHaveDisplayValue(
      'Vetiver weather',
    );
  });

  test('does not close a screen that a push opened during the submission', async () => {
    const creation = deferRequests('POST /posts');
    await renderApp(member);
    await tapButton('New post');
    await fillField('Post text', 'Vetiver weather');
    await tapButton(/^Post$/);
    const [handleMessage] = device.push.onMessage.mock.lastCall;
    handleMessage({
      type: 'reply',
      isOpened: true,
      url: buildAppLink('tag', 'oud'),
    });
    await expectText('No posts with this tag yet');
    creation.resolve();
    await expectText('Posted');
    await waitForRequestCount('GET /tags/oud/posts', 2);
    expect(screen.getByText('No posts with this tag yet')).toBeOnTheScreen();
  });

  test('puts its post first in a For you feed that was still loading', async () => {
    for (let index = 0; index < PAGE_SIZE; index++) {
      const post = await member.createPost(`Liked ${index}`);
      await member.put(`/posts/${post.id}/like`);
    }
    const firstPage = deferRequests(FIRST_PAGE_REQUEST);
    await renderApp(member);
    await tapButton('New post');
    await fillField('Post text', 'Vetiver weather');
    await tapButton(/^Post$/);
    await expectText('Posted');
    deferRequests(SECOND_PAGE_REQUEST);
    firstPage.resolve();
    await expectText('Vetiver weather');
  });

  test('saves no prefilled tag when it is closed without an edit', async () => {
    await renderApp(member, 'tags/oud');
    await tapButton('Write the first');
    await screen.findByDisplayValue('#oud');
    await tapButton('Close');
    await tapButton('Back');
    await tapButton('New post');
    expect(await screen.findByLabelText('Post text')).toHaveDisplayValue('');
  });

  test('adds no prefilled tag to a draft that is being submitted', async () => {
    deferRequests('POST /posts');
    await renderApp(member, 'tags/oud');
    await tapButton('Write the first');
    await screen.findByDisplayValue('#oud');
    await fillField('Post text', 'Vetiver weather');
    await tapButton(/^Post$/);
    await tapButton('Close');
    await tapButton('Write the first');
    expect(await screen.findByLabelText('Post text')).toHaveDisplayValue(
      'Vetiver weather',
    );
  });

  test('posts a prefilled tag without an edit', async () => {
    await renderApp(member, 'tags/oud');
    await tapButton('Write the first');
    await screen.findByDisplayValue('#oud');
    await tapButton(/^Post$/);
    await expectText('Posted');
    expect(fakeApi.state.posts[0].tags).toEqual(['oud']);
  });
});

test('a session that expires while a document is open returns to sign-in', async () => {
  const unreadCount = deferRequests('GET /notifications/unread-count');
  await renderApp(member, 'settings');
  await tapButton('Community policy');
  await expectText('Write to us');
  unreadCount.reject(createError(401, 'unauthorized', 'Sign in to continue.'));
  await expectText('Send me a code');
});

test('Explore keeps its fragrances when a refresh fails', async () => {
  await renderApp(member, 'explore');
  await waitForRequest('GET /popular-fragrances?tier=designer');
  await waitFor(() =>
    expect(screen.queryAllByLabelText('Loading').length).toBe(0),
  );
  failRequests('GET /popular-fragrances?tier=designer');
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await expectText('Try again in a moment.');
  expect(screen.getByText('Designer favourites')).toBeOnTheScreen();
});

test('a failed search drops the results of the previous text', async () => {
  await renderApp(member);
  await tapButton('Search');
  await fillField('Search Spritzfolk', `@${member.handle}`);
  await expectText(`@${member.handle}`);
  failRequests('GET /search?type=people&q=other');
  await fillField('Search Spritzfolk', 'other');
  await expectText('That didn’t load');
  expect(screen.queryByText(`@${member.handle}`)).not.toBeOnTheScreen();
});

test('a deletion is confirmed even if another request ends the session first', async () => {
  const unreadCount = deferRequests('GET /notifications/unread-count');
  await renderApp(member, 'settings');
  await waitForRequest('GET /notifications/unread-count');
  const deletion = deferRequests('DELETE /me');
  await tapButton('Delete account');
  await tapButton('Delete my account');
  await tapButton('Delete for good');
  unreadCount.reject(createError(401, 'unauthorized', 'Sign in to continue.'));
  await expectText('Send me a code');
  deletion.resolve();
  await expectText('Your account has been deleted.');
});
