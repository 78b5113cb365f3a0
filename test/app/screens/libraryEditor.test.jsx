import {buildLibraryEntry} from '../../support/libraryEntries';
import {addPrivateFragrance} from '../../support/vault';
import {
  expectText,
  fakeApi,
  fillField,
  renderApp,
  tap,
  tapButton,
} from '../support/renderApp';

let moderator;

beforeEach(async () => {
  moderator = await fakeApi.createMember({isModerator: true});
});

async function openLibraryTab() {
  await renderApp(moderator, 'moderation');
  await tap('tab', 'Library');
}

async function pickFragrance(name) {
  await fillField('Search by name or house', name);
  await tapButton(new RegExp(`^${name} EDP`));
}

function findStoredEntry(name) {
  return fakeApi.state.fragrances.find(entry => entry.name === name);
}

describe('a new entry', () => {
  beforeEach(async () => {
    await openLibraryTab();
    await tapButton('Add a fragrance');
    await fillField('House', 'Test House');
    await fillField('Name', 'Quayside');
  });

  test('it is saved as typed, with its accords in the chosen order', async () => {
    await tap('radio', 'Niche');
    await fillField('Retail price per ml', '1,25');
    await fillField('Notes', 'Sea salt, driftwood,');
    for (const accord of ['Woody', 'Aquatic', 'Salty']) {
      await tap('checkbox', accord);
    }
    await tapButton('Add to the library');

    await expectText('Quayside is in the library');
    expect(findStoredEntry('Quayside')).toMatchObject({
      retailPricePerMl: 1.25,
      accords: ['woody', 'aquatic', 'salty'],
      notes: ['sea salt', 'driftwood'],
    });
  });

  test('an incomplete form names what is missing and sends nothing', async () => {
    await tapButton('Add to the library');
    await expectText('Choose 3 to 10 accords.');
    expect(fakeApi.requests).not.toContain('POST /moderation/fragrances');
  });
});

describe('an existing entry', () => {
  beforeEach(async () => {
    await moderator.post('/moderation/fragrances', buildLibraryEntry());
    await openLibraryTab();
    await tapButton('Edit, merge or retire');
    await pickFragrance('Harbour Fog');
  });

  test('an edit changes one field and keeps the others', async () => {
    await fillField('Year', '2018');
    await tapButton('Save');
    await expectText('Changes saved');
    expect(findStoredEntry('Harbour Fog')).toMatchObject(
      buildLibraryEntry({year: 2018}),
    );
  });

  test('once retired, it is among the retired entries', async () => {
    await tapButton('Merge or retire');
    await tapButton(/^Retire/);
    await expectText(/^Retired\. /);
    await tapButton('Back');
    await tapButton('Retired entries');
    await expectText('Harbour Fog EDP');
  });

  test('a merge names both entries first, then closes the editor', async () => {
    await tapButton('Merge or retire');
    await tapButton(/^Merge into another entry/);
    await pickFragrance('Khamrah');
    await expectText(
      /^Harbour Fog EDP by Test House becomes Khamrah EDP by Lattafa/,
    );
    await tapButton('Merge');
    await expectText('Members’ suggestions');
    expect(findStoredEntry('Harbour Fog')).toBeUndefined();
  });
});

describe('a suggestion', () => {
  beforeEach(async () => {
    await addPrivateFragrance(await fakeApi.createMember(), {
      name: 'Moorland',
      house: 'Test House',
      retailPricePerMl: 2,
      accords: ['green', 'mossy', 'earthy'],
      isSuggested: true,
    });
    await openLibraryTab();
    await tapButton(/^Moorland/);
  });

  test('approval starts from the member’s details', async () => {
    await tapButton('Approve as a new entry');
    await tap('radio', 'Niche');
    await tapButton('Add to the library');
    await expectText('No suggestions waiting');
    expect(findStoredEntry('Moorland').accords).toEqual([
      'green',
      'mossy',
      'earthy',
    ]);
  });

  test('a match closes it without a new entry', async () => {
    await tapButton('Match to an existing entry');
    await pickFragrance('Khamrah');
    await tapButton('Match');
    await expectText('No suggestions waiting');
    expect(findStoredEntry('Moorland')).toBeUndefined();
  });

  test('declining closes it', async () => {
    await tapButton(/^Decline/);
    await expectText('No suggestions waiting');
  });
});
