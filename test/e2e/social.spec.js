import {expect, test} from './support/fixtures.js';

let author, reader;

test.beforeEach(async ({server}) => {
  author = await server.createMember({displayName: 'Author'});
  reader = await server.createMember({displayName: 'Reader'});
  await author.createPost('Smoky today');
});

test('acceptance check 4: reply notification', async ({openPhone}) => {
  const authorPhone = await openPhone(author);
  const readerPhone = await openPhone(reader);
  await readerPhone.tapButton('Reply, 0 replies');
  await readerPhone.fillField('Post text', 'Which one?');
  await readerPhone.tapButton('Post');

  await expect(
    authorPhone.getBanner('Reader replied to your post'),
  ).toBeVisible();
  await expect(readerPhone.getButton('Reply, 1 reply')).toBeVisible();
  await authorPhone.tapTab('Notifications, 1 unread');
  await expect(authorPhone.getByRole('tab', 'Notifications')).toBeVisible();
  await authorPhone.page
    .locator('main')
    .getByRole('button', {name: /Reader replied/})
    .click();
  await expect(authorPhone.getByRole('article')).toContainText([
    'Smoky today',
    'Which one?',
  ]);
});

test('a second member likes a post and follows its author', async ({
  openPhone,
}) => {
  const phone = await openPhone(reader);
  await phone.tapButton('Like, 0 likes');
  await phone.tapButton(/^Author/);
  await phone.tapButton('Follow Author');
  await expect(phone.getButton('1 follower')).toBeVisible();
  await phone.tapButton('Back');
  await phone.tapTab('Following');

  await expect(
    phone.getPost('Smoky today').getByRole('button', {name: 'Unlike, 1 like'}),
  ).toBeVisible();
});

test('a recycled card shows its own post’s like state', async ({openPhone}) => {
  for (let index = 0; index < 44; index++) {
    await author.createPost(`Post ${index}`);
  }
  const phone = await openPhone(reader);
  await phone.getPost('Post 43').getByRole('button', {name: 'Like'}).click();

  await expect(async () => {
    await phone.page.mouse.wheel(0, 900);
    await expect(phone.getText('You’re all caught up')).toBeInViewport({
      timeout: 200,
    });
  }).toPass({intervals: [0]});
  await expect(phone.getPost('Smoky today')).toBeVisible();
  await expect(phone.getButton(/^Unlike/)).toHaveCount(0);
});

test('a launch without the server shows the cached feed and the Offline banner', async ({
  openPhone,
}) => {
  const phone = await openPhone(reader);
  await phone.waitForStoredText('Smoky today');
  await phone.setSwitch('offline', true);
  await phone.page.reload();

  await expect(phone.getText('Offline')).toBeVisible();
  await expect(phone.getPost('Smoky today')).toBeVisible();

  await author.createPost('Posted meanwhile');
  await phone.setSwitch('offline', false);
  await expect(phone.getPost('Posted meanwhile')).toBeVisible();
  await expect(phone.getText('Offline')).toBeHidden();
});

test('pulling the feed down loads new posts', async ({openPhone}) => {
  const phone = await openPhone(reader);
  await phone.getPost('Smoky today').hover();
  await author.createPost('Fresh from the mail');
  await phone.page.mouse.wheel(0, -300);
  await expect(phone.getPost('Fresh from the mail')).toBeVisible();
});
