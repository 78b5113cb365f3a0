import {screen, waitFor} from '@testing-library/react-native';

import {addBottle, fillVault, pullVault} from '../../support/vault';
import {
  device,
  expectText,
  fakeApi,
  fillField,
  renderApp,
  tap,
  tapButton,
} from '../support/renderApp';

const HEADER = 'House,Name,Size,Price';
let member;

beforeEach(async () => {
  member = await fakeApi.createMember();
});

async function previewRows(...lines) {
  await renderApp(member, 'import');
  await fillField('Or paste rows', [HEADER, ...lines].join('\n'));
  await tapButton('Preview rows');
}

function expectSyncedVault(expected) {
  return waitFor(async () =>
    expect(await pullVault(member)).toMatchObject(expected),
  );
}

test('a chosen file is previewed and added', async () => {
  device.files.pickSpreadsheet.mockResolvedValue({name: 'shelf.csv'});
  device.files.createUploadPart.mockResolvedValue(
    new Blob([`${HEADER}\nCreed,Aventus,1.7 oz,£200`]),
  );
  await renderApp(member, 'import');
  await tapButton('Choose a CSV file');
  await tapButton('Add 1 bottle');
  await expectSyncedVault({
    bottles: [
      {
        fragranceId: 'creed-aventus-edp',
        sizeMl: 50,
        purchasePrice: 200,
        currency: 'GBP',
      },
    ],
  });
});

test('a refused sheet shows the reason and keeps the text', async () => {
  await previewRows();
  await expectText(/^No fragrances found/);
  expect(screen.getByDisplayValue(HEADER)).toBeOnTheScreen();
});

test('leaving a doubtful row out needs confirmation', async () => {
  await previewRows('Creed,Aventus', 'Dior,Sauvage Midsummer');
  await tapButton('Add 1 bottle');
  await expectText('Leave out 1 row?');
});

test('a doubtful row takes the candidate that the member chooses', async () => {
  await previewRows('Dior,Sauvage Midsummer');
  await tap('checkbox', 'Sauvage EDT');
  await tapButton('Add 1 bottle');
  await expectSyncedVault({bottles: [{fragranceId: 'dior-sauvage-edt'}]});
});

test('two rows of one unknown fragrance share a private fragrance', async () => {
  await previewRows(
    'Backyard Blends,Wet Slate,30',
    'Backyard Blends,Wet Slate,50',
  );
  await tapButton('Add 2 bottles');
  await expectSyncedVault({
    bottles: [{}, {}],
    privateFragrances: [{name: 'Wet Slate'}],
  });
});

test("a row's size can be corrected", async () => {
  await previewRows('Creed,Aventus');
  await tapButton(/100 ml assumed/);
  await fillField('Size (ml)', '30');
  await tapButton('Done');
  await tapButton('Add 1 bottle');
  await expectSyncedVault({bottles: [{sizeMl: 30}]});
});

test('an assumed currency can be changed', async () => {
  await previewRows('Creed,Aventus,50,200');
  await tapButton('Prices read as USD');
  await fillField('Currency', 'eur');
  await tapButton('Done');
  await expectText('Creed · 50 ml · €200.00');
});

test('the free limit is explained before a sheet is chosen', async () => {
  await addBottle(member);
  await renderApp(member, 'import');
  await expectText(/holds 10 bottles, and yours has room for 9/);
});

test('rows past the free limit are not added', async () => {
  await fillVault(member, 9);
  await previewRows('Dior,Sauvage', 'Lattafa,Khamrah');
  await tapButton('Add 1 bottle');
  await expectText(/1 won’t fit in a free Vault/);
});

test('an export hands a CSV file to the share sheet', async () => {
  await addBottle(member);
  await renderApp(member, 'vault');
  await tapButton(/^Export/);
  await tapButton(/^Export bottles/);
  await waitFor(() =>
    expect(device.files.shareTextFile).toHaveBeenCalledWith({
      name: expect.stringMatching(/^spritzfolk-bottles-[\d-]+\.csv$/),
      mimeType: 'text/csv',
      text: expect.stringContaining('Creed,Aventus,EDP,Bottle,100'),
    }),
  );
});
