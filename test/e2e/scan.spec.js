import {FREE_SCAN_LIMIT} from '@spritzfolk/rules/scans';

import {drawLabel, setScansUsed} from '../support/labels.js';
import {expect, test} from './support/fixtures.js';

test('acceptance check 6: free scan limit', async ({server, openPhone}) => {
  const member = await server.createMember();
  await setScansUsed(server.db, member, FREE_SCAN_LIMIT - 1);
  const buffer = await drawLabel(['SAUVAGE', 'ELIXIR', 'Dior', '60 ml']);
  // Loads the OCR models, which could outlast the app's request timeout on a
  // busy machine. An unconfirmed scan is not counted.
  await member.upload('/scans', buffer);
  const phone = await openPhone(member);

  await phone.tapTab('Scan');
  await phone.tapButton('Scan a label');
  await expect(phone.getText('1 of 5 free scans left')).toBeVisible();
  await phone.chooseFiles(
    () => phone.tapButton('Take photo'),
    [{name: 'label.jpg', mimeType: 'image/jpeg', buffer}],
  );
  await phone.tapButton(/Best match.*Sauvage Elixir/);
  await expect(phone.getByRole('textbox', /^Size/)).toHaveValue(/^60/);
  await phone.tapButton(/^Save/);

  await phone.tapButton('Scan a label');
  await expect(phone.getByRole('heading', 'Spritzfolk Pro')).toBeVisible();
  expect((await member.get('/me')).scansUsed).toBe(5);
});

test('acceptance check 12: camera permission denied', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(await server.createMember());
  await phone.setSwitch('cameraDenied', true);
  await phone.tapTab('Scan');
  await phone.tapButton('Scan a label');

  await expect(phone.getText(/needs the camera to read/)).toBeVisible();
  await expect(phone.getButton('Open Settings')).toBeVisible();
  await expect(phone.getButton('Take photo')).toBeHidden();
  await phone.tapButton('Search by name');
  await phone.searchFragrances('khamrah');
  await expect(phone.getText('Khamrah EDP')).toBeVisible();
});
