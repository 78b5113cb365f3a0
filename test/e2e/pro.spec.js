import {requestStore} from '../../dev/device/storeClient.js';
import {fillVault} from '../support/vault.js';
import {expect, test} from './support/fixtures.js';

const FRAGRANCE_ID = 'creed-aventus-edp';
// Tall enough for a list to mount every row.
const TALL_VIEWPORT = {width: 390, height: 4000};
const TRIAL_BUTTON = 'Start 7-day free trial';

async function startTrial(phone) {
  await phone.tapButton(TRIAL_BUTTON);
  await expect(phone.getText('Welcome to Spritzfolk Pro.')).toBeVisible();
}

test('acceptance check 10: free Dupe Finder', async ({server, openPhone}) => {
  const member = await server.createMember();
  const phone = await openPhone(member, {
    path: `/dupes/${FRAGRANCE_ID}`,
    viewport: TALL_VIEWPORT,
  });
  const results = phone.getText(/^Shares /);
  const percentages = phone.getText(/^\d+% match$/);
  const savings = phone.getText(/^(Save \$|Same price)/);
  await expect(results).toHaveCount(3);
  await expect(percentages).toHaveCount(0);
  await expect(savings).toHaveCount(0);

  await phone.tapButton('Unlock with Pro');
  await expect(phone.getText('See every dupe')).toBeVisible();
  await startTrial(phone);

  const {items} = await member.get(`/fragrances/${FRAGRANCE_ID}/dupes`);
  expect(items.length).toBeGreaterThan(3);
  await expect(results).toHaveCount(items.length);
  await expect(percentages).toHaveCount(items.length);
  await expect(savings).toHaveCount(items.length);
});

test('when Pro lapses, 12 bottles stay and 2 are read-only until it is renewed', async ({
  server,
  openPhone,
}) => {
  const member = await server.createMember();
  const {id, receipt} = await requestStore(server.url, '/subscriptions', {
    planId: 'monthly',
  });
  await member.post('/me/receipts', receipt);
  await fillVault(member, 12);
  const phone = await openPhone(member, {
    path: '/vault',
    viewport: TALL_VIEWPORT,
  });
  const editableBottles = phone.getButton(/^Log wear: /);
  const readOnlyBottles = phone.getButton(/^Read-only: /);
  await expect(editableBottles).toHaveCount(12);

  await requestStore(server.url, '/events', {id, type: 'EXPIRED'});
  await expect(readOnlyBottles).toHaveCount(2);
  await expect(editableBottles).toHaveCount(10);

  await phone.tapButton('Renew Pro');
  await expect(phone.getText('Make room for every bottle')).toBeVisible();
  await phone.getByRole('radio', /^Monthly/).click();
  await phone.tapButton('Subscribe');
  await expect(editableBottles).toHaveCount(12);
});

test('a declined payment can be tried again', async ({server, openPhone}) => {
  const phone = await openPhone(await server.createMember(), {path: '/pro'});
  await requestStore(server.url, '/purchase-outcome', {outcome: 'failure'});
  await phone.tapButton(TRIAL_BUTTON);
  await expect(phone.getText(/payment was declined/)).toBeVisible();

  await requestStore(server.url, '/purchase-outcome', {outcome: 'success'});
  await startTrial(phone);
});

test('after deletion, the subscription follows its phone to a new account', async ({
  server,
  openPhone,
}) => {
  const [member, newMember] = await server.createMembers(2);
  const phone = await openPhone(member, {path: '/settings'});
  await phone.tapButton(/^Upgrade to Pro/);
  await startTrial(phone);
  await phone.tapButton('Delete account');
  await phone.tapButton('Delete my account');
  await phone.tapDialogButton('Delete for good');
  await expect(phone.getText('Your account has been deleted.')).toBeVisible();

  await phone.signIn(newMember.email);
  await phone.tapTab('Profile');
  await phone.tapButton('Settings');
  await expect(phone.getText('Pro, yearly plan')).toBeVisible();
});
