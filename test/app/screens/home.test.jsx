import {screen, waitFor} from '@testing-library/react-native';

import {createError} from '../../fakeApi/errors';
import {waitUntil} from '../../support/waitUntil';
import {
  deferRequests,
  expectRole,
  expectText,
  fakeApi,
  fillField,
  renderApp,
  tap,
  tapButton,
} from '../support/renderApp';

let author, reader, post;

beforeEach(async () => {
  author = await fakeApi.createMember();
  reader = await fakeApi.createMember();
  post = await author.createPost('Smoky today');
});

test('an empty Following feed links to Explore', async () => {
  await renderApp(reader);
  await tap('tab', 'Following');
  await expectText('Follow collectors to fill this feed');
  await tap('link', 'Go to Explore');
  await expectText('Collectors to follow');
});

test('a failed like rolls back and says so', async () => {
  await renderApp(reader);
  const likeRequest = deferRequests(`PUT /posts/${post.id}/like`);
  await tapButton('Like, 0 likes');
  await expectRole('button', 'Unlike, 1 like');

  likeRequest.reject(createError(503, 'unavailable', 'Try again in a moment.'));
  await expectText(/Couldn’t update your like/);
  expect(screen.getByRole('button', {name: 'Like, 0 likes'})).toBeOnTheScreen();
});

test('taps during a like request collapse into one further request', async () => {
  await renderApp(reader);
  await expectText('Smoky today');
  let releaseRequests;
  const requestsReleased = new Promise(resolve => (releaseRequests = resolve));
  fakeApi.intercept(() => requestsReleased);
  for (let tapCount = 0; tapCount < 4; tapCount++) {
    await tapButton(/like/);
  }
  releaseRequests();

  await waitFor(() =>
    expect(fakeApi.requests.filter(line => line.endsWith('/like'))).toEqual([
      `PUT /posts/${post.id}/like`,
      `DELETE /posts/${post.id}/like`,
    ]),
  );
});

test('posting from Following switches to For you', async () => {
  await renderApp(reader);
  await tap('tab', 'Following');
  await tapButton('New post');
  await fillField('Post text', 'Vetiver weather');
  await tapButton(/^Post$/);
  expect(
    await screen.findByRole('tab', {name: 'For you', selected: true}),
  ).toBeOnTheScreen();
});

test('the SOTD toggle alone cannot be posted', async () => {
  await renderApp(reader);
  await tapButton('New post');
  await tap('checkbox', 'SOTD');
  await screen.findByRole('checkbox', {name: 'SOTD', checked: true});
  expect(screen.getByRole('button', {name: /^Post$/})).toBeDisabled();
});

test('Explore loads on a retry after a server error', async () => {
  fakeApi.intercept(async requestLine => {
    // Trending shows the error, so it fails last: a retry skips a pending query.
    if (requestLine.includes('trending')) {
      await waitUntil(() =>
        fakeApi.completedRequests.some(line => line.includes('suggested')),
      );
    }
    if (/trending|suggested/.test(requestLine)) {
      throw createError(503, 'unavailable', 'Try again in a moment.');
    }
  });
  await renderApp(reader, 'explore');
  await expectText('That didn’t load');
  fakeApi.intercept(null);
  await tapButton('Try again');
  await expectText('Collectors to follow');
});

test('deleting a post on its own screen returns to Home', async () => {
  await renderApp(author, `posts/${post.id}`);
  await tapButton('More options');
  await tapButton('Delete post');
  await tapButton(/^Delete$/);
  await expectRole('button', 'New post');
});
