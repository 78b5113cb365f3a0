import {screen} from '@testing-library/react-native';

import {addBottle} from '../../support/vault';
import {fakeApi, renderApp, tapButton} from '../support/renderApp';

const AVENTUS_PATH = 'fragrances/creed-aventus-edp';

let member;

beforeEach(async () => {
  member = await fakeApi.createMember();
});

test('the page shows the accords, the notes and ten bars', async () => {
  await renderApp(member, AVENTUS_PATH);
  expect(await screen.findByText('Smoky')).toBeOnTheScreen();
  expect(screen.getByText('Pineapple, birch, musk')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/, \d+ out of 100$/)).toHaveLength(10);
});

test('the price is labelled as an estimate', async () => {
  await renderApp(member, AVENTUS_PATH);
  expect(await screen.findByText('$495.00 per 100 ml')).toBeOnTheScreen();
  expect(screen.getByText('Retail estimate')).toBeOnTheScreen();
});

test('the page lists posts that tag the fragrance', async () => {
  await member.createPost('All day', {fragranceIds: ['creed-aventus-edp']});
  await renderApp(member, AVENTUS_PATH);
  expect(await screen.findByText('All day')).toBeOnTheScreen();
});

test('writing the first post tags the fragrance', async () => {
  await renderApp(member, AVENTUS_PATH);
  await tapButton('Write the first');
  expect(
    await screen.findByLabelText('Remove Aventus EDP by Creed'),
  ).toBeOnTheScreen();
});

test('an alternative links to the fragrance that it resembles', async () => {
  await renderApp(member, 'fragrances/montblanc-explorer-edp');
  await tapButton(/Aventus EDP/);
  expect(await screen.findByText('Pineapple, birch, musk')).toBeOnTheScreen();
});

test('a free member sees only the count of known alternatives', async () => {
  await renderApp(member, AVENTUS_PATH);
  expect(await screen.findByText('2 known alternatives')).toBeOnTheScreen();
  expect(screen.queryByText('Explorer EDP')).toBeNull();
});

test('a Pro member sees the known alternatives', async () => {
  await renderApp(await fakeApi.createMember({isPro: true}), AVENTUS_PATH);
  expect(await screen.findByText('Explorer EDP')).toBeOnTheScreen();
});

test('the page lists the member’s bottles of the fragrance', async () => {
  await addBottle(member, {sizeMl: 50, fillPct: 40});
  await renderApp(member, AVENTUS_PATH);
  expect(await screen.findByText('50 ml · 40% full')).toBeOnTheScreen();
});

test('a bottle added from the page shows on it', async () => {
  await renderApp(member, AVENTUS_PATH);
  await tapButton('Add to Vault');
  await tapButton(/^Save/);
  expect(await screen.findByText('100 ml · 100% full')).toBeOnTheScreen();
});

test('a candle has no Find dupes button', async () => {
  Object.assign(fakeApi.state.fragrances[0], {
    kind: 'candle',
    concentration: null,
  });
  await renderApp(member, AVENTUS_PATH);
  await screen.findByText('$495.00 per 100 g');
  expect(screen.queryByText('Find dupes')).toBeNull();
});

test('an unknown fragrance says that it may have been removed', async () => {
  await renderApp(member, 'fragrances/unknown');
  expect(
    await screen.findByText('It may have been removed.'),
  ).toBeOnTheScreen();
});

test('a wishlist entry is not described as owned', async () => {
  await addBottle(member, {status: 'wishlist'});
  await renderApp(member, AVENTUS_PATH);
  expect(await screen.findByText('On your wishlist')).toBeOnTheScreen();
});
