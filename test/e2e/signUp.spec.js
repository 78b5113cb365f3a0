import {deleteUserSessions} from '../../server/features/accounts/sessions.js';
import {createPhoto} from '../support/media.js';
import {expect, test} from './support/fixtures.js';

async function completeProfileSetup(phone) {
  await phone.fillField('Name', 'Oud Fan');
  await phone.fillField('Handle', 'oud_fan');
  await expect(phone.getText('That handle is available.')).toBeVisible();
  await phone.getByRole('checkbox').click();
  await phone.tapButton('Join Spritzfolk');
}

test('acceptance check 1: new account, empty Following feed', async ({
  openPhone,
}) => {
  const phone = await openPhone({email: 'newcomer@example.com'});
  await completeProfileSetup(phone);
  await phone.tapTab('Following');

  await expect(
    phone.getText('Follow collectors to fill this feed'),
  ).toBeVisible();
  await phone.getByRole('link', 'Go to Explore').click();
  await expect(phone.getText('#BlindBuy')).toBeVisible();
});

test('a link opened while signed out opens after sign-up', async ({
  server,
  openPhone,
}) => {
  const author = await server.createMember();
  const post = await author.createPost('Shared with a friend');
  const phone = await openPhone(
    {email: 'friend@example.com'},
    {path: `/posts/${post.id}`},
  );
  await completeProfileSetup(phone);

  await expect(phone.getButton('Write a reply')).toBeVisible();
  await expect(phone.getPost('Shared with a friend')).toBeVisible();
});

test('an edited profile shows its new bio and avatar', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(await server.createMember(), {
    path: '/profile',
  });
  await phone.tapButton('Edit profile');
  await phone.fillField('Bio', 'Mostly vetiver');
  await phone.tapButton('Add a photo');
  await phone.chooseFiles(() => phone.tapDialogButton('Choose from library'), {
    name: 'me.jpg',
    mimeType: 'image/jpeg',
    buffer: await createPhoto(),
  });
  await expect(phone.getButton('Change photo')).toBeVisible();
  await phone.tapButton('Save');

  await expect(phone.getButton('Edit profile')).toBeVisible();
  await expect(phone.getText('Mostly vetiver')).toBeVisible();
  await expect(phone.page.locator('img[src$="thumbnail.jpg"]')).toBeAttached();
});

test('a 401 returns to sign-in and keeps the draft', async ({
  server,
  openPhone,
}) => {
  const member = await server.createMember();
  const phone = await openPhone(member);
  await phone.tapButton('New post');
  await phone.fillField('Post text', 'Half a thought');
  // Revoked any earlier, a background request could get the 401 before the tap.
  await phone.page.route('**/v1/posts', async route => {
    await deleteUserSessions(server.db, member.id);
    await route.continue();
  });
  await phone.tapButton('Post');

  await phone.signIn(member.email);
  await phone.tapButton('New post');
  await expect(phone.page.getByLabel('Post text')).toHaveValue(
    'Half a thought',
  );
});
