import {expect, test} from './support/fixtures.js';

async function openModeration(phone) {
  await phone.tapTab('Profile');
  await phone.tapButton('Settings');
  await phone.tapButton('Moderation');
}

test('acceptance check 5: official badge', async ({server, openPhone}) => {
  const moderator = await server.createMember({isModerator: true});
  const houseAccount = await server.createMember({handle: 'scent_of_the_day'});
  const ordinaryMember = await server.createMember();
  await ordinaryMember.createPost('Just my daily spritz');

  const moderatorPhone = await openPhone(moderator);
  await openModeration(moderatorPhone);
  await moderatorPhone.tapTab('Members');
  await moderatorPhone.fillField('Find a member', 'scent_of');
  await moderatorPhone.tapButton(/@scent_of_the_day/);
  await moderatorPhone.getByRole('switch', 'Official account').click();
  await expect(
    moderatorPhone.getText('Gave @scent_of_the_day the Official badge'),
  ).toBeVisible();
  await houseAccount.createPost('Today’s pick is a vetiver');

  const phone = await openPhone(ordinaryMember);
  await expect(phone.getPost('Today’s pick')).toContainText('Official');
  await expect(phone.getPost('Just my daily spritz')).not.toContainText(
    'Official',
  );
});

test('an author sees why their reported post was hidden', async ({
  server,
  openPhone,
}) => {
  const moderator = await server.createMember({isModerator: true});
  const author = await server.createMember();
  await author.createPost('Two bottles for sale');

  const moderatorPhone = await openPhone(moderator);
  await moderatorPhone.tapButton('More options');
  await moderatorPhone.tapDialogButton('Report post');
  await moderatorPhone.getByRole('radio', 'Selling or swapping').click();
  await moderatorPhone.tapDialogButton('Send report');
  await openModeration(moderatorPhone);
  await moderatorPhone.tapButton('Hide');
  await moderatorPhone.tapDialogButton('Hide post');
  await expect(moderatorPhone.getText('No open reports')).toBeVisible();

  const phone = await openPhone(author);
  await phone.tapTab('Profile');
  await expect(phone.getPost('Two bottles for sale')).toContainText(
    'Hidden by a moderator: Selling or swapping.',
  );
});
