import {act, cleanup, screen, waitFor} from '@testing-library/react-native';

import {getMemberKey, readJson} from '../../../src/store/storage';
import {
  device,
  fakeApi,
  fillField,
  renderApp,
  tap,
  tapButton,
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
    await waitFor(() =>
      expect(fakeApi.requests).toContain(`DELETE /posts/${post.id}/repost`),
    );
    expect(
      await screen.findByRole('button', {name: 'Repost, 0 reposts'}),
    ).toBeOnTheScreen();
  });

  test('can be quoted', async () => {
    await renderApp(reader);
    await tapButton('Repost, 0 reposts');
    await tapButton('Quote');
    await fillField('Post text', 'Agreed');
    await tapButton('Post');
    await screen.findByText('Posted');
    expect(fakeApi.state.posts[0]).toMatchObject({
      text: 'Agreed',
      quoteOfId: post.id,
    });
  });

  test('leaves the feed when its author is blocked', async () => {
    await renderApp(reader);
    await chooseMenuItem('Block @oud_fan');
    await tapButton('Block');
    expect(
      await screen.findByText('Nothing new in the last three days'),
    ).toBeOnTheScreen();
  });

  test('is deleted only after confirmation', async () => {
    await renderApp(author, `posts/${post.id}`);
    await chooseMenuItem('Delete post');
    await screen.findByText('Delete this post?');
    expect(fakeApi.requests).not.toContain(`DELETE /posts/${post.id}`);
    await tapButton('Delete');
    expect(await screen.findByText('Post deleted')).toBeOnTheScreen();
  });

  test('shows a stub in place of a deleted parent', async () => {
    const reply = await reader.createPost('Still here', {replyToId: post.id});
    await author.delete(`/posts/${post.id}`);
    await renderApp(reader, `posts/${reply.id}`);
    await screen.findByText('Still here');
    expect(await screen.findByText('Post unavailable')).toBeOnTheScreen();
  });

  test('opens the profile of a mentioned handle', async () => {
    await reader.createPost('Ask @oud_fan');
    await renderApp(reader);
    await tap('link', '@oud_fan');
    expect(
      await screen.findByRole('button', {name: 'Follow Oud Fan'}),
    ).toBeOnTheScreen();
  });
});

describe('a profile', () => {
  test('shows its owner their bookmarks', async () => {
    await reader.put(`/posts/${post.id}/bookmark`);
    await renderApp(reader, 'profile');
    await tap('tab', 'Bookmarks');
    expect(await screen.findByText('Smoky today')).toBeOnTheScreen();
  });

  test('has no Bookmarks tab for a visitor', async () => {
    await renderApp(reader, 'members/oud_fan');
    await screen.findByRole('tab', {name: 'Reposts'});
    expect(screen.queryByRole('tab', {name: 'Bookmarks'})).toBeNull();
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
    await screen.findByText('Open Settings');
    expect(screen.getByText('Take a photo')).toBeOnTheScreen();
    expect(screen.queryByText('Choose from library')).toBeNull();
  });

  test('counts the SOTD tag toward the 500 characters', async () => {
    await renderApp(reader);
    await tapButton('New post');
    await fillField('Post text', 'a'.repeat(500));
    await tap('checkbox', 'SOTD');
    expect(await screen.findByText('6 over')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Post'})).toBeDisabled();
  });

  test('restores a draft after a restart', async () => {
    await renderApp(reader);
    await tapButton('New post');
    await fillField('Post text', 'Half a thought');
    await waitFor(async () =>
      expect(await readJson(getMemberKey(reader.id, 'drafts'))).not.toBeNull(),
    );
    cleanup();

    await renderApp(reader);
    await tapButton('New post');
    expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
  });
});

describe('search', () => {
  beforeEach(async () => {
    await renderApp(reader, 'explore');
    await tapButton(/^Search people/);
  });

  test('finds a fragrance', async () => {
    await fillField('Search Spritzfolk', 'aventus');
    await screen.findByText('Aventus EDP');
    await waitFor(() => expect(screen.queryByText('Sauvage EDT')).toBeNull());
  });

  test('switches to People for an @handle', async () => {
    await fillField('Search Spritzfolk', '@oud');
    // Until the debounced search starts, the same member shows as a suggestion.
    await waitFor(() =>
      expect(fakeApi.requests).toContainEqual(
        expect.stringContaining('type=people'),
      ),
    );
    expect(
      await screen.findByRole('button', {name: 'Follow Oud Fan'}),
    ).toBeOnTheScreen();
  });

  test('opens a tag’s page', async () => {
    await tap('tab', 'Tags');
    await tapButton('#Shelfie');
    expect(
      await screen.findByText('No posts with this tag yet'),
    ).toBeOnTheScreen();
  });
});

describe('notifications', () => {
  test('are marked read when the tab opens', async () => {
    await reader.put(`/posts/${post.id}/like`);
    await renderApp(author, 'notifications');
    await screen.findByText(/liked your post/);
    await waitFor(async () =>
      expect(await author.get('/notifications/unread-count')).toEqual({
        count: 0,
      }),
    );
  });

  test('open their subject when a push is tapped', async () => {
    await renderApp(reader);
    await screen.findByText('Smoky today');
    const [handleMessage] = device.push.onMessage.mock.lastCall;
    act(() =>
      handleMessage({
        type: 'like',
        url: `spritzfolk://posts/${post.id}`,
        isOpened: true,
      }),
    );
    expect(
      await screen.findByRole('button', {name: 'Write a reply'}),
    ).toBeOnTheScreen();
  });
});
