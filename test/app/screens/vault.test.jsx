import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {DeviceEventEmitter, Platform} from 'react-native';

import {
  addBottle,
  addBottles,
  addWears,
  fillVault,
  pullVault,
  updateBottle,
} from '../../support/vault';
import {
  expectLabel,
  expectRole,
  expectText,
  failRequests,
  fakeApi,
  fillField,
  renderApp,
  tap,
  tapBottomTab,
  tapButton,
} from '../support/renderApp';
import {startClockAt} from '../support/startClockAt';

const SAUVAGE_ID = 'dior-sauvage-edt';
const TODAY = '2026-09-15';

let member;
beforeEach(async () => {
  startClockAt(new Date(`${TODAY}T12:00`));
  member = await fakeApi.createMember();
});
afterEach(() => jest.useRealTimers());

function expectSynced(expected) {
  return waitFor(async () =>
    expect(await pullVault(member)).toMatchObject(expected),
  );
}

function expectShelf(names) {
  return waitFor(() =>
    expect(
      screen
        .queryAllByText(/^(Aventus|Sauvage) ED.$/)
        .map(text => text.props.children),
    ).toEqual(names),
  );
}

async function pickAventus() {
  await expectLabel('Choose a fragrance');
  await tapButton('Aventus EDP');
}

async function openNewAventus() {
  await tapButton('Add by search');
  await pickAventus();
}

describe('the shelf', () => {
  beforeEach(async () => {
    const [aventus] = await addBottles(member, [
      {isFavorite: true},
      {fragranceId: SAUVAGE_ID},
    ]);
    await addWears(member, aventus.id, ['2026-08-10']);
    await renderApp(member, 'vault');
    await expectShelf(['Sauvage EDT', 'Aventus EDP']);
  });

  test('is searched by note, ignoring case and accents', async () => {
    await tapButton('Search your Vault');
    await fillField('Search your Vault', ' PINÉAPPLE');
    await expectShelf(['Aventus EDP']);
  });

  if (Platform.OS === 'android') {
    test('leaves its search on the back button', async () => {
      await tapButton('Search your Vault');
      await screen.findByRole('searchbox');
      act(() => DeviceEventEmitter.emit('hardwareBackPress'));
      await expectText('Scan a label');
    });
  }

  test('is filtered', async () => {
    await tapButton('Filter');
    await tap('checkbox', 'Favourites');
    await tapButton('Show 1 bottle');
    await expectShelf(['Aventus EDP']);
  });

  test('logs a wear in one tap, and undoes it', async () => {
    await tapButton('Log wear: Sauvage EDT');
    await expectText('Worn today');
    await tapButton('Undo');
    await expectText('Not worn yet');
  });

  test('offers to post a logged wear', async () => {
    await tapButton('Log wear: Sauvage EDT');
    await tapButton('Post SOTD: Sauvage EDT');
    await fillField('Post text', 'Peppery');
    await tapButton('Post');
    await expectText('Posted');
    expect(fakeApi.state.posts).toMatchObject([{fragranceIds: [SAUVAGE_ID]}]);
  });
});

test('an SOTD of an owned fragrance offers to log the wear', async () => {
  await addBottle(member);
  // The offer needs the bottle to have synced to the phone.
  await renderApp(member, 'vault');
  await expectShelf(['Aventus EDP']);
  await tapBottomTab('Home');
  await tapButton('New post');
  await fillField('Post text', 'Smoky #SOTD');
  await tapButton('Tag a fragrance');
  await pickAventus();
  await tapButton('Post');
  await tapButton('Log wear');
  await expectSynced({wears: [{date: TODAY}]});
});

test('a double tap on Save adds one bottle', async () => {
  await renderApp(member, 'vault');
  await openNewAventus();
  const saveButton = await screen.findByRole('button', {name: 'Save'});
  act(() => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });
  await expectText('1 of 10 free bottles');
});

test('a second bottle is added after "Already in your Vault"', async () => {
  await addBottle(member);
  await renderApp(member, 'vault');
  await openNewAventus();
  await expectText('Already in your Vault');
  await tapButton('Add another');
  await expectText('2 of 10 free bottles');
});

test('adding a wishlisted fragrance moves it to the shelf', async () => {
  const {id} = await addBottle(member, {status: 'wishlist'});
  await renderApp(member, 'vault');
  await openNewAventus();
  await tapButton('Save');
  await expectSynced({bottles: [{id, status: 'owned'}]});
});

test('an eleventh bottle opens the Paywall', async () => {
  await fillVault(member, 10);
  await renderApp(member, 'vault');
  await tapButton('Add by search');
  await expectRole('heading', 'Spritzfolk Pro');
});

test('a private fragrance without a price stays out of the total', async () => {
  await renderApp(member, 'vault');
  await tapButton('Add by search');
  await tapButton(/^Add it yourself/);
  await fillField('Name', ' Souk Oud ');
  await tapButton('Next');
  await tapButton('Save');
  await expectText('1 bottle with no retail price is left out.');
  await expectSynced({privateFragrances: [{name: 'Souk Oud'}]});
});

test('a bottle that the server refuses stays visible, and can be retried', async () => {
  await renderApp(member, 'vault');
  await openNewAventus();
  // Filled any earlier, the Vault could be pulled, and Save would open the Paywall.
  let otherPhoneBottle;
  fakeApi.intercept(async requestLine => {
    if (requestLine === 'POST /vault/writes') {
      fakeApi.intercept(null);
      [otherPhoneBottle] = await fillVault(member, 10);
    }
  });
  await tapButton('Save');
  await tapButton('Review');
  await expectText(/A free Vault holds 10 bottles/);
  await updateBottle(member, otherPhoneBottle.id, {status: 'sold'});
  await tapButton('Try again');
  await expectText('Your Vault is up to date');
});

test('sign-out warns of unsynced changes', async () => {
  await addBottle(member);
  await renderApp(member, 'vault');
  failRequests('POST /vault/writes');
  await tapButton('Log wear: Aventus EDP');
  await expectText('1 change saved on this phone, waiting to sync.');
  await tapBottomTab('Profile');
  await tapButton('Settings');
  await tapButton(/^Sign out/);
  await expectText(/1 Vault change hasn’t synced yet/);
});

describe('a bottle', () => {
  let bottle;
  beforeEach(async () => {
    bottle = await addBottle(member);
    await addWears(member, bottle.id, ['2026-08-10']);
    await renderApp(member, 'vault');
    await tapButton('Aventus EDP');
  });

  test('takes ounces, a decimal comma and a currency symbol', async () => {
    await tapButton('Edit bottle');
    await fillField('Size', '1,7');
    await tap('radio', 'fl oz');
    await fillField('Purchase price', '89,90 €');
    await tapButton('Save');
    await expectSynced({
      bottles: [{sizeMl: 50, purchasePrice: 89.9, currency: 'EUR'}],
    });
  });

  test('is not saved with an invalid size', async () => {
    await tapButton('Edit bottle');
    await fillField('Size', 'large');
    await tapButton('Save');
    await expectText('Enter a size such as 100 ml or 3.4 oz.');
  });

  test('keeps a field that another phone edits while the editor is open', async () => {
    await tapButton('Edit bottle');
    await updateBottle(member, bottle.id, {notes: 'Batch 19'});
    fireEvent(await screen.findByLabelText('Fill level'), 'valueChange', 35);
    await tapButton('Save');
    await expectSynced({bottles: [{fillPct: 35, notes: 'Batch 19'}]});
  });

  test('is deleted after confirmation', async () => {
    await tapButton('Edit bottle');
    await tapButton('Delete bottle');
    await tapButton('Delete');
    await expectText('Your shelf is empty');
  });

  test('keeps its wears once it is gone', async () => {
    await tapButton('More options');
    await tapButton('Mark as sold');
    await tapButton('Back');
    await tap('tab', 'Gone');
    await expectText('1 wear');
  });

  test('moves a wear to another past day', async () => {
    await tapButton('Mon 10 Aug 2026');
    await tapButton('Previous month');
    await tap('radio', '31 July 2026');
    await tapButton('Save');
    await expectSynced({wears: [{date: '2026-07-31'}]});
  });

  test('removes a wear', async () => {
    await tapButton('Mon 10 Aug 2026');
    await tapButton('Remove wear');
    await expectSynced({wears: [{isDeleted: true}]});
  });
});

describe('with Pro', () => {
  beforeEach(async () => {
    member = await fakeApi.createMember({isPro: true});
  });

  test('the value chart ends at the live total', async () => {
    fakeApi.state.valueSnapshots = [{date: '2026-09-12', totalValue: 100}];
    await addBottle(member);
    await renderApp(member, 'vault');
    await expectLabel(/value chart: from \$100.00 .* to \$495.00/);
  });

  test('a bottle charts its cost per wear in its own currency', async () => {
    const {id} = await addBottle(member, {purchasePrice: 120, currency: 'EUR'});
    await addWears(member, id, ['2026-08-10', '2026-08-12']);
    await renderApp(member, `bottles/${id}`);
    await expectLabel(/over time: from €120.00 .* to €60.00/);
  });

  test('the eleventh bottle becomes read-only after a lapse', async () => {
    const bottles = await fillVault(member, 11);
    fakeApi.state.users.at(-1).pro.active = false;
    await renderApp(member, `bottles/${bottles[10].id}`);
    await expectText(/You can still export this one/);
    expect(screen.queryByLabelText('Edit bottle')).not.toBeOnTheScreen();
  });
});

test('a library price edit reaches the phone', async () => {
  await addBottle(member);
  await renderApp(member, 'vault');
  await expectRole('button', /\$495.00 estimate/);
  fakeApi.state.fragrances[0].retailPricePerMl = 6;
  fakeApi.state.libraryVersion = 2;
  await tapButton('Aventus EDP');
  await expectLabel('Value estimate: $600.00');
});
