import {act, cleanup, screen, waitFor} from '@testing-library/react-native';

import {getMemberKey, readJson} from '../../../src/store/storage';
import {
  device,
  expectRole,
  expectText,
  fakeApi,
  fillField,
  renderApp,
  tap,
  tapButton,
  waitForRequest,
} from '../support/renderApp';

let author, reader, post;

beforeEach(async () => {
  author = await fakeApi.createMember({
    handle: 'oud_fan',
    displayName: 'Oud Fan',
  });
  reader = await fakeApi.createMember();
  post = await author.createPost('Smoky today');
});

async function chooseMenuItem(name) {
  await tapButton('More options');
  await tapButton(name);
}

describe('a post', () => {
  test('is shared as a link to its public page', async () => {
    await renderApp(reader);
    await tapButton('Share');
    expect(device.shareLink).toHaveBeenCalledWith({
      title: 'Oud Fan on Spritzfolk',
      url: `${fakeApi.url}/posts/${post.id}`,
    });
  });

  test('can be reposted, and the repost undone', async () => {
    await renderApp(reader);
    await tapButton('Repost, 0 reposts');
    await tapButton('Repost');
    await tapButton('Reposted, 1 repost');
    await tapButton('Undo repost');
    await waitForRequest(`DELETE /posts/${post.id}/repost`);
    await expectRole('button', 'Repost, 0 reposts');
  });

  test('can be quoted', async () => {
    await renderApp(reader);
    await tapButton('Repost, 0 reposts');
    await tapButton('Quote');
    await fillField('Post text', 'Agreed');
    await tapButton('Post');
    await expectText('Posted');
    expect(fakeApi.state.posts[0]).toMatchObject({
      text: 'Agreed',
      quoteOfId: post.id,
    });
  });

  test('leaves the feed when its author is blocked', async () => {
    await renderApp(reader);
    await chooseMenuItem('Block @oud_fan');
    await tapButton('Block');
    await expectText('Nothing new in the last three days');
  });

  test('is deleted only after confirmation', async () => {
    await renderApp(author, `posts/${post.id}`);
    await chooseMenuItem('Delete post');
    await expectText('Delete this post?');
    expect(fakeApi.requests).not.toContain(`DELETE /posts/${post.id}`);
    await tapButton('Delete');
    await expectText('Post deleted');
  });

  test('shows a stub in place of a deleted parent', async () => {
    const reply = await reader.createPost('Still here', {replyToId: post.id});
    await author.delete(`/posts/${post.id}`);
    await renderApp(reader, `posts/${reply.id}`);
    await expectText('Still here');
    await expectText('Post unavailable');
  });

  test('opens the profile of a mentioned handle', async () => {
    await reader.createPost('Ask @oud_fan');
    await renderApp(reader);
    await tap('link', '@oud_fan');
    await expectRole('button', 'Follow Oud Fan');
  });
});

describe('a profile', () => {
  test('shows its owner their bookmarks', async () => {
    await reader.put(`/posts/${post.id}/bookmark`);
    await renderApp(reader, 'profile');
    await tap('tab', 'Bookmarks');
    await expectText('Smoky today');
  });

  test('has no Bookmarks tab for a visitor', async () => {
    await renderApp(reader, 'members/oud_fan');
    await expectRole('tab', 'Reposts');
    expect(
      screen.queryByRole('tab', {name: 'Bookmarks'}),
    ).not.toBeOnTheScreen();
  });
});

describe('the Composer', () => {
  test('offers only the camera when photo access is denied', async () => {
    device.permissions.check.mockImplementation(async name =>
      name === 'photos' ? 'denied' : 'granted',
    );
    await renderApp(reader);
    await tapButton('New post');
    await tapButton('Add photos');
    await expectText('Open Settings');
    expect(screen.getByText('Take a photo')).toBeOnTheScreen();
    expect(screen.queryByText('Choose from library')).not.toBeOnTheScreen();
  });

  test('counts the SOTD tag toward the 500 characters', async () => {
    await renderApp(reader);
    await tapButton('New post');
    await fillField('Post text', 'a'.repeat(500));
    await tap('checkbox', 'SOTD');
    await expectText('6 over');
    expect(screen.getByRole('button', {name: 'Post'})).toBeDisabled();
  });

  test('restores a draft after a restart', async () => {
    await renderApp(reader);
    await tapButton('New post');
    await fillField('Post text', 'Half a thought');
    await waitFor(async () =>
      expect(await readJson(getMemberKey(reader.id, 'drafts'))).toMatchObject({
        post: {text: 'Half a thought'},
      }),
    );
    cleanup();

    await renderApp(reader);
    await tapButton('New post');
    expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
  });
});

describe('search', () => {
  /** Suggestions, which may include the expected result, show until the debounced request. */
  async function searchFor(text, type) {
    await fillField('Search Spritzfolk', text);
    await waitForRequest(`GET /search?${new URLSearchParams({type, q: text})}`);
  }

  beforeEach(async () => {
    await renderApp(reader, 'explore');
    await tapButton(/^Search people/);
  });

  test('finds a fragrance', async () => {
    await searchFor('aventus', 'fragrances');
    await expectText('Aventus EDP');
    expect(screen.queryByText('Sauvage EDT')).not.toBeOnTheScreen();
  });

  test('switches to People for an @handle', async () => {
    await searchFor('@oud', 'people');
    await expectRole('button', 'Follow Oud Fan');
  });

  test('opens a tag’s page', async () => {
    await tap('tab', 'Tags');
    await tapButton('#Shelfie');
    await expectText('No posts with this tag yet');
  });
});

describe('notifications', () => {
  test('are marked read when the tab opens', async () => {
    await reader.put(`/posts/${post.id}/like`);
    await renderApp(author, 'notifications');
    await expectText(/liked your post/);
    await waitFor(async () =>
      expect(await author.get('/notifications/unread-count')).toEqual({
        count: 0,
      }),
    );
  });

  test('open their subject when a push is tapped', async () => {
    await renderApp(reader);
    await expectText('Smoky today');
    const [handleMessage] = device.push.onMessage.mock.lastCall;
    act(() =>
      handleMessage({
        type: 'like',
        url: `spritzfolk://posts/${post.id}`,
        isOpened: true,
      }),
    );
    await expectRole('button', 'Write a reply');
  });
});
