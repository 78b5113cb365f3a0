import {expect, test} from './support/fixtures.js';

test('acceptance check 10: the free Dupe Finder shows three results without % or savings', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(await server.createMember());
  await phone.tapTab('Scan');
  await phone.tapButton(/Dupe Finder/);
  await phone.tapButton('Choose a fragrance');
  await phone.searchFragrances('creed silver mountian');
  await phone.tapDialogButton(/Silver Mountain Water/);

  const results = phone.getButton(/Shares /);
  await expect(results).toHaveCount(3);
  await expect(results.filter({hasText: /[%$]/})).toHaveCount(0);
  await expect(phone.getText('17 more matches')).toBeVisible();
  await expect(phone.getButton('Unlock with Pro')).toBeVisible();
});
