import AxeBuilder from '@axe-core/playwright';

import {addBottle, addWears} from '../support/vault.js';
import {expect, test} from './support/fixtures.js';

const SMALL_VIEWPORT = {width: 320, height: 568};
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Runs axe once `readyText` is visible and no section is still a skeleton. */
async function expectNoViolations(phone, readyText) {
  await expect(phone.getText(readyText).first()).toBeVisible();
  await expect(phone.getByRole('progressbar', 'Loading')).toHaveCount(0);
  const {violations} = await new AxeBuilder({page: phone.page})
    // The app has no frames, and this mode saves opening a page for each run.
    .setLegacyMode()
    .options({runOnly: WCAG_TAGS, resultTypes: ['violations']})
    .analyze();
  const findings = violations.flatMap(({id, nodes}) =>
    nodes.map(node => `${id}: ${node.html}`),
  );
  expect.soft(findings, `The screen with "${readyText}"`).toEqual([]);
}

test('the main screens have no WCAG violation that axe detects', async ({
  server,
  openPhone,
}) => {
  test.slow();
  const member = await server.createMember({isPro: true, isModerator: true});
  const author = await server.createMember({isOfficial: true});
  const bottle = await addBottle(member, {purchasePrice: 120});
  const {fragranceId} = bottle;
  const post = await author.createPost('Smoky today', {
    fragranceIds: [fragranceId],
  });
  await addWears(member, bottle.id, ['2026-08-10', '2026-08-11']);
  await author.put(`/users/${member.id}/follow`);
  await member.post('/reports', {postId: post.id, reason: 'spam'});

  const phone = await openPhone(null, {viewport: SMALL_VIEWPORT});
  await expectNoViolations(phone, 'Send me a code');
  await phone.signIn(member.email);
  await expectNoViolations(phone, 'Smoky today');
  await phone.waitForStoredText(member.email);

  const openPath = path => () => phone.page.goto(path);
  const tapButton = name => () => phone.tapButton(name);
  const tapTab = name => () => phone.tapTab(name);
  for (const [openScreen, readyText] of [
    [tapButton('New post'), '500 left'],
    [openPath(`/posts/${post.id}`), 'No replies yet'],
    [openPath('/explore'), 'Collectors to follow'],
    [tapTab('Scan'), 'Log wear'],
    [tapTab(/^Notifications/), /followed you/],
    [tapTab('Profile'), 'No posts yet'],
    [tapButton('Settings'), 'Blocked members'],
    [openPath(`/fragrances/${fragranceId}`), 'Accords'],
    [tapButton('Find dupes'), /% match$/],
    [openPath(`/bottles/${bottle.id}`), 'Wears per month'],
    [tapButton('Edit bottle'), 'Purchase price'],
    [openPath('/scent-dna'), 'Layering ideas'],
    [openPath('/import'), 'Choose a CSV file'],
    [openPath('/pro'), 'Everything in Pro'],
    [openPath('/moderation'), 'Dismiss'],
  ]) {
    await openScreen();
    await expectNoViolations(phone, readyText);
  }
});
