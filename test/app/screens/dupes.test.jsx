import {screen} from '@testing-library/react-native';

import {createError} from '../../fakeApi/errors';
import {addBottle} from '../../support/vault';
import {
  expectLabel,
  expectText,
  expectTextCount,
  fakeApi,
  renderApp,
  tapButton,
} from '../support/renderApp';

const RESULTS_PATH = 'dupes/creed-aventus-edp';
const COMPARISON_PATH = `${RESULTS_PATH}/armaf-club-de-nuit-intense-man-edt`;

async function renderAt(path, memberFields) {
  await renderApp(await fakeApi.createMember(memberFields), path);
}

test('a suggestion opens its dupes', async () => {
  await renderAt('dupes');
  await tapButton(/Aventus EDP/);
  await expectText('Explorer EDP');
});

test('a fragrance from the picker opens its dupes', async () => {
  await renderAt('dupes');
  await tapButton('Choose a fragrance');
  await tapButton(/Explorer EDP/);
  await expectText('Vibrant Leather EDP');
});

test('a free member sees three results without match or savings', async () => {
  await renderAt(RESULTS_PATH);
  await expectText('1 more match');
  await expectTextCount(/^Shares /, 3);
  expect(screen.queryByText(/% match|^Save /)).not.toBeOnTheScreen();
});

test('a Pro member sees every result with match and savings', async () => {
  await renderAt(RESULTS_PATH, {isPro: true});
  await expectText('Save $457.00');
  await expectTextCount(/^\d+% match$/, 4);
});

test('known alternatives are marked', async () => {
  await renderAt(RESULTS_PATH);
  await expectTextCount('Known alternative', 2);
});

test('a fragrance without dupes says so', async () => {
  await renderAt('dupes/lattafa-khamrah-edp');
  await expectText('Hard to beat at this price');
});

test('failed results load on a retry', async () => {
  fakeApi.intercept(requestLine => {
    if (requestLine.endsWith('/dupes')) {
      throw createError(503, 'unavailable', 'Try again in a moment.');
    }
  });
  await renderAt(RESULTS_PATH);
  await expectText('That didn’t load');
  fakeApi.intercept(null);
  await tapButton('Try again');
  await expectText('Explorer EDP');
});

test('a result opens both profiles on one radar', async () => {
  await renderAt(RESULTS_PATH);
  await tapButton(/Explorer EDP/);
  await expectLabel(
    /^Aventus EDP, out of 100: Warm \d+.* Explorer EDP, out of 100/,
  );
});

test('a comparison lists shared and unshared notes', async () => {
  await renderAt(COMPARISON_PATH);
  await expectText('Notes of pineapple, birch');
  expect(screen.getByText('Notes: musk')).toBeOnTheScreen();
  expect(screen.getByText('Notes: lemon')).toBeOnTheScreen();
});

test('a comparison words the widest differences', async () => {
  await renderAt(COMPARISON_PATH);
  await expectText('Club de Nuit Intense Man EDT is fresher and more citrusy.');
});

test('a comparison shows the savings to a Pro member', async () => {
  await renderAt(COMPARISON_PATH, {isPro: true});
  await expectText('$457.00');
});

test('a comparison offers Pro in place of the figures to a free member', async () => {
  await renderAt(COMPARISON_PATH);
  await expectText('How close is it?');
  expect(screen.queryByText(/^\d+%$/)).not.toBeOnTheScreen();
});

test('a link to an unlisted comparison leads to the results', async () => {
  await renderAt(`${RESULTS_PATH}/lattafa-khamrah-edp`);
  await tapButton('See the closest matches');
  await expectText('Explorer EDP');
});

test('a comparison opens an alternative that is already on the wishlist', async () => {
  const member = await fakeApi.createMember();
  await addBottle(member, {
    fragranceId: 'armaf-club-de-nuit-intense-man-edt',
    status: 'wishlist',
  });
  await renderApp(member, COMPARISON_PATH);
  await tapButton('See it on your wishlist');
  await expectText('I own this now');
});
