import {screen, waitFor} from '@testing-library/react-native';

import {createError} from '../../fakeApi/errors';
import {fakeApi, renderApp, tap, tapButton} from '../support/renderApp';

let author, reader, post;

beforeEach(async () => {
  author = await fakeApi.createMember();
  reader = await fakeApi.createMember();
  post = await author.createPost('Smoky today');
});

test('an empty Following feed links to Explore', async () => {
  await renderApp(reader);
  await tap('tab', 'Following');
  expect(
    await screen.findByText('Follow collectors to fill this feed'),
  ).toBeOnTheScreen();
  await tap('link', 'Go to Explore');
  expect(await screen.findByText('Collectors to follow')).toBeOnTheScreen();
});

test('a failed like rolls back and says so', async () => {
  await renderApp(reader);
  fakeApi.intercept(requestLine => {
    if (requestLine.endsWith('/like')) {
      throw createError(503, 'unavailable', 'Try again in a moment.');
    }
  });
  await tapButton('Like, 0 likes');
  expect(
    screen.getByRole('button', {name: 'Unlike, 1 like'}),
  ).toBeOnTheScreen();
  expect(
    await screen.findByText(/Couldn’t update your like/),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Like, 0 likes'})).toBeOnTheScreen();
});

test('taps during a like request collapse into one further request', async () => {
  await renderApp(reader);
  await screen.findByText('Smoky today');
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
