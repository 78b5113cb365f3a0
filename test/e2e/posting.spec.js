import {sql} from '../../server/core/database.js';
import {createPhoto, createVideo} from '../support/media.js';
import {expect, test} from './support/fixtures.js';

async function attachFiles(phone, buttonName, files) {
  await phone.tapButton(buttonName);
  await phone.chooseFiles(
    () => phone.tapDialogButton('Choose from library'),
    files,
  );
}

async function attachPhotos(phone, count) {
  const photo = {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: await createPhoto(),
  };
  await attachFiles(phone, 'Add photos', Array(count).fill(photo));
  await expect(phone.getButton(`Remove photo ${count}`)).toBeVisible();
}

async function attachVideo(phone, durationS) {
  const buffer = await createVideo({durationS});
  await attachFiles(phone, 'Add a video', {
    name: 'clip.webm',
    mimeType: 'video/webm',
    buffer,
  });
}

let author, phone;

test.beforeEach(async ({server, openPhone}) => {
  author = await server.createMember();
  await author.createPost('An older post');
  phone = await openPhone(author);
  await expect(phone.getPost('An older post')).toBeVisible();
  await phone.tapButton('New post');
});

test('acceptance check 2: posting an SOTD', async () => {
  await phone.fillField('Post text', 'Vetiver weather');
  await attachPhotos(phone, 2);
  await phone.getByRole('checkbox', 'SOTD').click();
  await phone.tapButton('Post');
  await expect(phone.getText('Posted')).toBeVisible();

  await phone.tapTab('Profile');
  const topPost = phone.getByRole('article').first();
  await expect(topPost).toContainText('Vetiver weather #SOTD');
  await expect(topPost.getByRole('button', {name: /^Photo/})).toHaveCount(2);

  await topPost.getByRole('link', {name: '#SOTD'}).click();
  await expect(phone.page).toHaveURL('/tags/sotd');
  await expect(phone.getPost('Vetiver weather')).toBeVisible();
});

test('acceptance check 3: video length limit', async () => {
  const uploadRequests = [];
  await phone.page.route('**/v1/media', route => uploadRequests.push(route));
  await attachVideo(phone, 75);

  await expect(
    phone.getText(/Videos can be up to 60 seconds long/),
  ).toBeVisible();
  await expect(phone.getButton('Post')).toBeDisabled();
  expect(uploadRequests).toEqual([]);
});

test('a posted video plays in the viewer', async () => {
  await attachVideo(phone, 5);
  await phone.tapButton('Post');
  await phone.tapButton('Play video');

  const video = phone.page.locator('video');
  await expect
    .poll(() => video.evaluate(element => element.currentTime))
    .toBeGreaterThan(0);
});

test('an upload is tried four times, and a retry keeps the finished one', async ({
  server,
}) => {
  let attemptCount = 0;
  await phone.page.route('**/v1/media', route => {
    attemptCount++;
    const shouldFail = attemptCount >= 2 && attemptCount <= 5;
    return shouldFail ? route.fulfill({status: 503}) : route.continue();
  });
  await attachPhotos(phone, 2);
  await phone.tapButton('Post');

  await expect(phone.getText(/^Not posted/)).toBeVisible();
  expect(attemptCount).toBe(1 + 4);
  expect(await server.db.queryRows(sql`select id from posts`)).toHaveLength(1);

  await phone.tapButton('Post');
  await expect(phone.getButton('Photo 2 of 2')).toBeVisible();
  expect(attemptCount).toBe(1 + 4 + 1);
});

test('posting is disabled until the connection returns', async () => {
  await phone.fillField('Post text', 'Written in a tunnel');
  await phone.setOffline(true);
  await expect(phone.getButton('Post')).toBeDisabled();

  await phone.setOffline(false);
  await phone.tapButton('Post');
  await expect(phone.getByRole('article').first()).toBeVisible();
  await expect(phone.getPost('Written in a tunnel')).toBeVisible();
});

test('a tag suggestion completes the tag being typed', async () => {
  await phone.page.getByLabel('Post text').pressSequentially('Risked it #bli');
  // The suggestions for a shorter prefix may show first, in other positions.
  await expect(phone.getButton(/^#/)).toHaveText(['#BlindBuy']);
  await phone.tapButton('#BlindBuy');
  await expect(phone.page.getByLabel('Post text')).toHaveValue(
    'Risked it #BlindBuy ',
  );
});

test('the toast after posting sits above the compose button', async () => {
  await phone.fillField('Post text', 'Vetiver weather');
  await phone.tapButton('Post');
  const composeButtonBox = await phone.getButton('New post').boundingBox();

  await expect(async () => {
    const {y, height} = await phone.getButton('View').boundingBox();
    expect(y + height).toBeLessThanOrEqual(composeButtonBox.y);
  }).toPass();
});
