import {screen} from '@testing-library/react-native';

import {addBottle} from '../../support/vault';
import {
  expectLabel,
  expectText,
  fakeApi,
  renderApp,
  tapButton,
} from '../support/renderApp';

const AVENTUS_PATH = 'fragrances/creed-aventus-edp';

let member;

beforeEach(async () => {
  member = await fakeApi.createMember();
});

test('the page shows the accords, the notes and ten bars', async () => {
  await renderApp(member, AVENTUS_PATH);
  await expectText('Smoky');
  expect(screen.getByText('Pineapple, birch, musk')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/, \d+ out of 100$/)).toHaveLength(10);
});

test('the price is labelled as an estimate', async () => {
  await renderApp(member, AVENTUS_PATH);
  await expectText('$495.00 per 100 ml');
  expect(screen.getByText('Retail estimate')).toBeOnTheScreen();
});

test('the page lists posts that tag the fragrance', async () => {
  await member.createPost('All day', {fragranceIds: ['creed-aventus-edp']});
  await renderApp(member, AVENTUS_PATH);
  await expectText('All day');
});

test('writing the first post tags the fragrance', async () => {
  await renderApp(member, AVENTUS_PATH);
  await tapButton('Write the first');
  await expectLabel('Remove Aventus EDP by Creed');
});

test('an alternative links to the fragrance that it resembles', async () => {
  await renderApp(member, 'fragrances/montblanc-explorer-edp');
  await tapButton(/Aventus EDP/);
  await expectText('Pineapple, birch, musk');
});

test('a free member sees only the count of known alternatives', async () => {
  await renderApp(member, AVENTUS_PATH);
  await expectText('2 known alternatives');
  expect(screen.queryByText('Explorer EDP')).not.toBeOnTheScreen();
});

test('a Pro member sees the known alternatives', async () => {
  await renderApp(await fakeApi.createMember({isPro: true}), AVENTUS_PATH);
  await expectText('Explorer EDP');
});

test('the page lists the member’s bottles of the fragrance', async () => {
  await addBottle(member, {sizeMl: 50, fillPct: 40});
  await renderApp(member, AVENTUS_PATH);
  await expectText('50 ml · 40% full');
});

test('a bottle added from the page shows on it', async () => {
  await renderApp(member, AVENTUS_PATH);
  await tapButton('Add to Vault');
  await tapButton(/^Save/);
  await expectText('100 ml · 100% full');
});

test('a candle has no Find dupes button', async () => {
  Object.assign(fakeApi.state.fragrances[0], {
    kind: 'candle',
    concentration: null,
  });
  await renderApp(member, AVENTUS_PATH);
  await expectText('$495.00 per 100 g');
  expect(screen.queryByText('Find dupes')).not.toBeOnTheScreen();
});

test('an unknown fragrance says that it may have been removed', async () => {
  await renderApp(member, 'fragrances/unknown');
  await expectText('It may have been removed.');
});

test('a wishlist entry is not described as owned', async () => {
  await addBottle(member, {status: 'wishlist'});
  await renderApp(member, AVENTUS_PATH);
  await expectText('On your wishlist');
});
