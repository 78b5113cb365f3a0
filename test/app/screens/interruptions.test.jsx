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
  device,
  fakeApi,
  fillField,
  renderApp,
  tapButton,
} from '../support/renderApp';

const FIRST_PAGE_REQUEST = 'GET /feeds/for-you';
const SECOND_PAGE_REQUEST = `${FIRST_PAGE_REQUEST}?cursor=${PAGE_SIZE}`;

let member;

beforeEach(async () => {
  member = await fakeApi.createMember();
});

/** Suspends requests equal to `deferredLine` until the result's `resolve` or `reject`. */
function deferRequests(deferredLine) {
  const deferred = {};
  const promise = new Promise((resolve, reject) =>
    Object.assign(deferred, {resolve, reject}),
  );
  fakeApi.intercept(requestLine => requestLine === deferredLine && promise);
  return deferred;
}

function failRequests(failedLine) {
  fakeApi.intercept(requestLine => {
    if (requestLine === failedLine) {
      throw createError(503, 'unavailable', 'Try again in a moment.');
    }
  });
}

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
    await waitForRequestCount(SECOND_PAGE_REQUEST, 1);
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
    await waitForRequestCount('POST /posts', 1);
    await tapButton('Close');
    await screen.findByRole('button', {name: 'New post'});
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
    await screen.findByText('No posts with this tag yet');
    creation.resolve();
    await screen.findByText('Posted');
    await waitForRequestCount('GET /tags/oud/posts', 2);
    expect(screen.getByText('No posts with this tag yet')).toBeOnTheScreen();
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
    await screen.findByText('Posted');
    expect(fakeApi.state.posts[0].tags).toEqual(['oud']);
  });
});

test('a session that expires while a document is open returns to sign-in', async () => {
  const unreadCount = deferRequests('GET /notifications/unread-count');
  await renderApp(member, 'settings');
  await tapButton('Community policy');
  await screen.findByText('Write to us');
  unreadCount.reject(createError(401, 'unauthorized', 'Sign in to continue.'));
  expect(await screen.findByText('Send me a code')).toBeOnTheScreen();
});

test('Explore keeps its fragrances when a refresh fails', async () => {
  await renderApp(member, 'explore');
  await waitForRequestCount('GET /popular-fragrances?tier=designer', 1);
  await waitFor(() =>
    expect(screen.queryAllByLabelText('Loading')).toHaveLength(0),
  );
  failRequests('GET /popular-fragrances?tier=designer');
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await screen.findByText('Try again in a moment.');
  expect(screen.getByText('Designer favourites')).toBeOnTheScreen();
});

test('a failed search drops the results of the previous text', async () => {
  await renderApp(member);
  await tapButton('Search');
  await fillField('Search Spritzfolk', `@${member.handle}`);
  await screen.findByText(`@${member.handle}`);
  failRequests('GET /search?type=people&q=other');
  await fillField('Search Spritzfolk', 'other');
  await screen.findByText('That didn’t load');
  expect(screen.queryByText(`@${member.handle}`)).not.toBeOnTheScreen();
});
