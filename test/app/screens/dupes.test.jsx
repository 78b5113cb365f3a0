import {screen} from '@testing-library/react-native';

import {createError} from '../../fakeApi/errors';
import {addBottle} from '../../support/vault';
import {fakeApi, renderApp, tapButton} from '../support/renderApp';

const RESULTS_PATH = 'dupes/creed-aventus-edp';
const COMPARISON_PATH = `${RESULTS_PATH}/armaf-club-de-nuit-intense-man-edt`;

async function renderAt(path, memberFields) {
  await renderApp(await fakeApi.createMember(memberFields), path);
}

test('a suggestion opens its dupes', async () => {
  await renderAt('dupes');
  await tapButton(/Aventus EDP/);
  expect(await screen.findByText('Explorer EDP')).toBeOnTheScreen();
});

test('a fragrance from the picker opens its dupes', async () => {
  await renderAt('dupes');
  await tapButton('Choose a fragrance');
  await tapButton(/Explorer EDP/);
  expect(await screen.findByText('Vibrant Leather EDP')).toBeOnTheScreen();
});

test('a free member sees three results without match or savings', async () => {
  await renderAt(RESULTS_PATH);
  await screen.findByText('1 more match');
  expect(await screen.findAllByText(/^Shares /)).toHaveLength(3);
  expect(screen.queryByText(/% match|^Save /)).toBeNull();
});

test('a Pro member sees every result with match and savings', async () => {
  await renderAt(RESULTS_PATH, {isPro: true});
  expect(await screen.findByText('Save $457.00')).toBeOnTheScreen();
  expect(screen.getAllByText(/^\d+% match$/)).toHaveLength(4);
});

test('known alternatives are marked', async () => {
  await renderAt(RESULTS_PATH);
  expect(await screen.findAllByText('Known alternative')).toHaveLength(2);
});

test('a fragrance without dupes says so', async () => {
  await renderAt('dupes/lattafa-khamrah-edp');
  expect(
    await screen.findByText('Hard to beat at this price'),
  ).toBeOnTheScreen();
});

test('failed results load on a retry', async () => {
  fakeApi.intercept(requestLine => {
    if (requestLine.endsWith('/dupes')) {
      throw createError(503, 'unavailable', 'Try again in a moment.');
    }
  });
  await renderAt(RESULTS_PATH);
  await screen.findByText('That didn’t load');
  fakeApi.intercept(null);
  await tapButton('Try again');
  expect(await screen.findByText('Explorer EDP')).toBeOnTheScreen();
});

test('a result opens both profiles on one radar', async () => {
  await renderAt(RESULTS_PATH);
  await tapButton(/Explorer EDP/);
  expect(
    await screen.findByLabelText(
      /^Aventus EDP, out of 100: Warm \d+.* Explorer EDP, out of 100/,
    ),
  ).toBeOnTheScreen();
});

test('a comparison lists shared and unshared notes', async () => {
  await renderAt(COMPARISON_PATH);
  expect(
    await screen.findByText('Notes of pineapple, birch'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Notes: musk')).toBeOnTheScreen();
  expect(screen.getByText('Notes: lemon')).toBeOnTheScreen();
});

test('a comparison words the widest differences', async () => {
  await renderAt(COMPARISON_PATH);
  expect(
    await screen.findByText(
      'Club de Nuit Intense Man EDT is fresher and more citrusy.',
    ),
  ).toBeOnTheScreen();
});

test('a comparison shows the savings to a Pro member', async () => {
  await renderAt(COMPARISON_PATH, {isPro: true});
  expect(await screen.findByText('$457.00')).toBeOnTheScreen();
});

test('a comparison offers Pro in place of the figures to a free member', async () => {
  await renderAt(COMPARISON_PATH);
  expect(await screen.findByText('How close is it?')).toBeOnTheScreen();
  expect(screen.queryByText(/^\d+%$/)).toBeNull();
});

test('a link to an unlisted comparison leads to the results', async () => {
  await renderAt(`${RESULTS_PATH}/lattafa-khamrah-edp`);
  await tapButton('See the closest matches');
  expect(await screen.findByText('Explorer EDP')).toBeOnTheScreen();
});

test('a comparison opens an alternative that is already on the wishlist', async () => {
  const member = await fakeApi.createMember();
  await addBottle(member, {
    fragranceId: 'armaf-club-de-nuit-intense-man-edt',
    status: 'wishlist',
  });
  await renderApp(member, COMPARISON_PATH);
  await tapButton('See it on your wishlist');
  expect(await screen.findByText('I own this now')).toBeOnTheScreen();
});
