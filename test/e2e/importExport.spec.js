import {readFile} from 'node:fs/promises';

import {addBottle, pullVault} from '../support/vault.js';
import {expect, test} from './support/fixtures.js';

const SHEET = [
  'My shelf',
  'Brand;Perfume;Size;Price',
  'Creed;Aventus;3,4 oz;289,50 €',
  'Lattafa;Khamrah Midsummer;50ml;',
].join('\n');

async function previewFile(phone, contents) {
  await phone.tapButton('Import');
  await phone.chooseFiles(() => phone.tapButton('Choose a CSV file'), {
    name: 'shelf.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(contents),
  });
}

async function openVault(openPhone, member) {
  const phone = await openPhone(member);
  await phone.tapTab('Scan');
  return phone;
}

test('a corrected sheet makes no doubles when it is imported again', async ({
  server,
  openPhone,
}) => {
  const phone = await openVault(openPhone, await server.createMember());
  await previewFile(phone, SHEET);
  await phone.getByRole('checkbox', 'Khamrah EDP').click();
  await phone.tapButton('Add 2 bottles');

  await previewFile(phone, SHEET);

  await expect(phone.getText('Already in your Vault (2)')).toBeVisible();
  await expect(phone.getButton('Nothing to add')).toBeDisabled();
});

test('an export made offline restores the bottle in another account', async ({
  server,
  openPhone,
}) => {
  const [owner, newMember] = await server.createMembers(2);
  const fields = {
    fragranceId: 'dior-sauvage-edp',
    format: 'decant',
    sizeMl: 7.5,
    fillPct: 40,
    purchasePrice: 19.9,
    currency: 'EUR',
    isFavorite: true,
    notes: '=batch "22A01",\nfrom Zoë',
    createdAt: '2026-08-10T12:00:00.000Z',
  };
  await addBottle(owner, fields);
  const phone = await openVault(openPhone, owner);
  await expect(phone.getText('Sauvage EDP')).toBeVisible();
  await phone.tapButton(/^Export/);
  await phone.setOffline(true);
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tapDialogButton(/^Export bottles/),
  ]);

  const newPhone = await openVault(openPhone, newMember);
  await previewFile(newPhone, await readFile(await download.path()));
  await newPhone.tapButton('Add 1 bottle');

  await expect
    .poll(() => pullVault(newMember))
    .toMatchObject({bottles: [fields]});
});
