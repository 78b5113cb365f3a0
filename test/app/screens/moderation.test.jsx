import {screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {signIn} from '../../../dev/server/apiClient';
import {createError} from '../../fakeApi/errors';
import {
  expectText,
  failRequests,
  fakeApi,
  fillField,
  fireByLabel,
  renderApp,
  tap,
  tapButton,
} from '../support/renderApp';

let moderator, author, reporter, post;

beforeEach(async () => {
  moderator = await fakeApi.createMember({handle: 'keeper', isModerator: true});
  author = await fakeApi.createMember({handle: 'seller'});
  reporter = await fakeApi.createMember();
  post = await author.createPost('Two bottles for sale');
});

async function listQueue() {
  return (await moderator.get('/moderation/reports')).items;
}

describe('reporting', () => {
  async function chooseReportReason() {
    await renderApp(reporter);
    await tapButton('More options');
    await tapButton('Report post');
    await tap('radio', 'Selling or swapping');
  }

  test('a report reaches the queue with its reason', async () => {
    await chooseReportReason();
    await tapButton('Send report');
    await expectText(/Our moderators will take a look/);
    expect(await listQueue()).toMatchObject([
      {post: {id: post.id}, reasons: [{reason: 'selling'}]},
    ]);
  });

  test('a failed report keeps the sheet and its reason', async () => {
    await chooseReportReason();
    failRequests(
      'POST /reports',
      createError(429, 'rate_limited', 'Try again in an hour.'),
    );
    await tapButton('Send report');
    await expectText('Try again in an hour.');
    expect(
      screen.getByRole('radio', {name: 'Selling or swapping'}),
    ).toBeChecked();
  });
});

describe('the queue', () => {
  beforeEach(() =>
    reporter.post('/reports', {postId: post.id, reason: 'selling'}),
  );

  test('a member who follows the link is turned away', async () => {
    await renderApp(reporter, 'moderation');
    await expectText('For moderators only');
  });

  test('hiding uses the reported reason, and is logged', async () => {
    await renderApp(moderator, 'moderation');
    await tapButton('Hide');
    await tapButton('Hide post');
    await expectText('No open reports');
    await tap('tab', 'Log');
    await expectText('Hid a post by @seller');
    expect(
      screen.getByText(/Selling or swapping\sBy @keeper/),
    ).toBeOnTheScreen();
  });

  test('a dismissed report leaves the queue', async () => {
    await renderApp(moderator, 'moderation');
    await tapButton('Dismiss');
    await expectText('No open reports');
  });

  test('a restored post leaves the hidden posts', async () => {
    await moderator.put(`/moderation/posts/${post.id}/hidden`, {
      reason: 'spam',
    });
    await renderApp(moderator, 'moderation');
    await tap('radio', 'Hidden posts');
    await tapButton('Restore');
    await expectText('No hidden posts');
  });
});

describe('members', () => {
  test('a member found by search gets the official flag', async () => {
    await renderApp(moderator, 'moderation');
    await tap('tab', 'Members');
    await fillField('Find a member', 'sell');
    await tapButton(/@seller/);
    await fireByLabel('Official account', 'valueChange', true);
    await expectText('Gave @seller the Official badge');
  });

  test('a member is suspended from their profile’s menu', async () => {
    await renderApp(moderator, 'members/seller');
    await tapButton('Profile options');
    await tapButton('Moderate account');
    await tapButton('Suspend');
    await tap('radio', 'Spam or a scam');
    await tapButton('Suspend member');
    await expectText(/This member can’t sign in/);
  });

  test('a member is reinstated from the suspended list', async () => {
    await moderator.put(`/moderation/members/${author.id}/suspended`, {
      reason: 'spam',
    });
    await renderApp(moderator, 'moderation');
    await tap('tab', 'Members');
    await tap('radio', 'Suspended');
    await tapButton(/@seller/);
    await tapButton('Reinstate');
    await tapButton('Reinstate member');
    await expectText('Reinstated @seller');
  });
});

describe('documents', () => {
  test('the terms open before sign-in', async () => {
    await renderApp();
    await tapButton('Terms');
    await expectText('We don’t sell fragrances');
  });

  test('the policy opens during Profile setup', async () => {
    await renderApp(await signIn(fakeApi, 'newcomer@example.com'));
    await tapButton('Read the community policy');
    await expectText('No sales or swaps');
  });

  test('Contact opens the mail app with the server’s address', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
    await renderApp(reporter, 'settings');
    await tapButton('Contact');
    await tapButton('Write to us');
    await waitFor(() =>
      expect(openUrl).toHaveBeenCalledWith('mailto:hello@example.com'),
    );
  });
});
