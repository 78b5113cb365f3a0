import {formatLocalDate} from '@spritzfolk/rules/wears';
import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {subDays} from 'date-fns/subDays';
import {DeviceEventEmitter, Platform} from 'react-native';

import {createError} from '../../fakeApi/errors';
import {
  addBottle,
  addBottles,
  addWears,
  fillVault,
  pullVault,
  updateBottle,
} from '../../support/vault';
import {
  fakeApi,
  fillField,
  renderApp,
  tap,
  tapButton,
} from '../support/renderApp';

const SAUVAGE_ID = 'dior-sauvage-edt';
const testOnAndroid = Platform.OS === 'android' ? test : test.skip;

let member;
beforeEach(async () => {
  member = await fakeApi.createMember();
});

async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

function expectSynced(expected) {
  return waitFor(async () =>
    expect(await pullVault(member)).toMatchObject(expected),
  );
}

function expectShelf(names) {
  return waitFor(() =>
    expect(
      screen
        .getAllByText(/^(Aventus|Sauvage) ED.$/)
        .map(text => text.props.children),
    ).toEqual(names),
  );
}

function failVaultWrites() {
  fakeApi.intercept(requestLine => {
    if (requestLine === 'POST /vault/writes') {
      throw createError(503, 'unavailable', 'Try again in a moment.');
    }
  });
}

async function pickAventus() {
  const picker = within(await screen.findByLabelText('Choose a fragrance'));
  fireEvent.press(await picker.findByText('Aventus EDP'));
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
    fireEvent.changeText(await screen.findByRole('searchbox'), ' PINÉAPPLE');
    await expectShelf(['Aventus EDP']);
  });

  testOnAndroid('leaves its search on the back button', async () => {
    await tapButton('Search your Vault');
    await screen.findByRole('searchbox');
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    await expectText('Scan a label');
  });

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
  await renderApp(member);
  await tapButton('New post');
  await fillField('Post text', 'Smoky #SOTD');
  await tapButton('Tag a fragrance');
  await pickAventus();
  await tapButton('Post');
  await tapButton('Log wear');
  await expectSynced({wears: [{date: formatLocalDate()}]});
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
  expect(
    await screen.findByRole('heading', {name: 'Spritzfolk Pro'}),
  ).toBeOnTheScreen();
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
  const [otherPhoneBottle] = await fillVault(member, 10);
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
  failVaultWrites();
  await tapButton('Log wear: Aventus EDP');
  await expectText('1 change saved on this phone, waiting to sync.');
  fireEvent.press(screen.getByLabelText('Profile'));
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
    const date = formatLocalDate(subDays(new Date(), 3));
    fakeApi.state.valueSnapshots = [{date, totalValue: 100}];
    await addBottle(member);
    await renderApp(member, 'vault');
    expect(
      await screen.findByLabelText(/value chart: from \$100.00 .* to \$495.00/),
    ).toBeOnTheScreen();
  });

  test('a bottle charts its cost per wear in its own currency', async () => {
    const {id} = await addBottle(member, {purchasePrice: 120, currency: 'EUR'});
    await addWears(member, id, ['2026-08-10', '2026-08-12']);
    await renderApp(member, `bottles/${id}`);
    expect(
      await screen.findByLabelText(/over time: from €120.00 .* to €60.00/),
    ).toBeOnTheScreen();
  });

  test('the eleventh bottle becomes read-only after a lapse', async () => {
    const bottles = await fillVault(member, 11);
    fakeApi.state.users.at(-1).pro.active = false;
    await renderApp(member, `bottles/${bottles[10].id}`);
    await expectText(/You can still export this one/);
    expect(screen.queryByLabelText('Edit bottle')).toBeNull();
  });
});

test('a library price edit reaches the phone', async () => {
  await addBottle(member);
  await renderApp(member, 'vault');
  const card = await screen.findByRole('button', {name: /\$495.00 estimate/});
  fakeApi.state.fragrances[0].retailPricePerMl = 6;
  fakeApi.state.libraryVersion = 2;
  fireEvent.press(card);
  expect(
    await screen.findByLabelText('Value estimate: $600.00'),
  ).toBeOnTheScreen();
});
