import {sql} from '../../server/core/database.js';
import {addBottle, addWears, pullVault} from '../support/vault.js';
import {expect, test} from './support/fixtures.js';

async function setFillLevel(phone, fillPct) {
  await phone.tapButton('Edit bottle');
  await phone.fillField('Fill level (%)', String(fillPct));
  await phone.tapButton('Save');
  await expect(phone.getText(`100 ml · ${fillPct}%`)).toBeVisible();
}

test('acceptance check 7: estimated value', async ({server, openPhone}) => {
  await server.db.execute(sql`
    update fragrances set retail_price_per_ml = 0.5 where id = 'lattafa-khamrah-edp'
  `);
  const phone = await openPhone(await server.createMember());
  await phone.tapTab('Scan');
  await phone.tapButton('Add by search');
  await phone.searchFragrances('khamrah');
  await phone.tapDialogButton(/^Khamrah EDP/);
  await phone.fillField('Size', '100');
  await phone.fillField('Fill level (%)', '40');
  await phone.tapButton('Save');
  await expect(phone.getText('$20.00 estimate')).toBeVisible();
});

test('acceptance check 8: low-juice reminder', async ({server, openPhone}) => {
  const member = await server.createMember();
  const {id} = await addBottle(member, {isFavorite: true, fillPct: 20});
  const phone = await openPhone(member, {path: `/bottles/${id}`});
  const reminder = phone.getBanner('Aventus EDP is running low');

  await setFillLevel(phone, 15);
  await expect(reminder).toHaveCount(1);
  await reminder.click();
  await expect(phone.getText('Low')).toBeVisible();

  await setFillLevel(phone, 14);
  expect(await reminder.count()).toBe(0);
});

test('acceptance check 9: cost per wear', async ({server, openPhone}) => {
  const member = await server.createMember();
  const {id} = await addBottle(member, {purchasePrice: 120});
  await addWears(member, id, ['2026-08-01', '2026-08-02', '2026-08-03']);
  const phone = await openPhone(member, {path: `/bottles/${id}`});
  await expect(phone.getByRole('group', 'Cost per wear: $40.00')).toBeVisible();
  await phone.tapButton('Log wear today');
  await expect(phone.getByRole('group', 'Cost per wear: $30.00')).toBeVisible();
});

test('acceptance check 11: offline Vault edit', async ({server, openPhone}) => {
  const member = await server.createMember();
  const {id} = await addBottle(member, {fillPct: 80});
  const readFillPct = async () => (await pullVault(member)).bottles[0].fillPct;
  const phone = await openPhone(member, {path: `/bottles/${id}`});
  const secondPhone = await openPhone(member, {path: '/vault'});
  await expect(phone.getText('100 ml · 80%')).toBeVisible();
  await expect(secondPhone.getText('100 ml · 80%')).toBeVisible();

  await phone.setOffline(true);
  await setFillLevel(phone, 35);
  await expect(phone.getText('Offline')).toBeVisible();
  expect(await readFillPct()).toBe(80);

  await phone.setOffline(false);
  await expect.poll(readFillPct).toBe(35);
  await secondPhone.tapButton(/Aventus EDP.*estimate/);
  await expect(secondPhone.getText('100 ml · 35%')).toBeVisible();
});

test('a wear keeps its day across time zones', async ({server, openPhone}) => {
  const member = await server.createMember();
  const path = `/bottles/${(await addBottle(member)).id}`;
  const readWears = async () => (await pullVault(member)).wears;
  const losAngelesPhone = await openPhone(null, {
    path,
    timezoneId: 'America/Los_Angeles',
  });
  await losAngelesPhone.page.clock.setSystemTime('2026-08-10T21:00:00-07:00');
  await losAngelesPhone.signIn(member.email);
  await losAngelesPhone.tapButton('Log wear today');
  await expect.poll(readWears).toMatchObject([{date: '2026-08-10'}]);

  const aucklandPhone = await openPhone(member, {
    path,
    timezoneId: 'Pacific/Auckland',
  });
  await aucklandPhone.tapButton('Mon 10 Aug 2026');
  await aucklandPhone.fillField('Note', 'Long flight');
  await aucklandPhone.tapButton('Save');
  await expect
    .poll(readWears)
    .toMatchObject([{date: '2026-08-10', note: 'Long flight'}]);
});
