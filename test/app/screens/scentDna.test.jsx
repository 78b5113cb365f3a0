import {screen} from '@testing-library/react-native';

import {addBottle, addBottles, addPrivateFragrance} from '../../support/vault';
import {fakeApi, renderApp} from '../support/renderApp';

const BOTTLES = [
  {fragranceId: 'creed-aventus-edp'},
  {fragranceId: 'lattafa-khamrah-edp'},
];

async function createCollector(fields) {
  const member = await fakeApi.createMember(fields);
  await addBottles(member, BOTTLES);
  return member;
}

test('an empty Vault asks for bottles', async () => {
  await renderApp(await fakeApi.createMember(), 'scent-dna');
  expect(
    await screen.findByText('Add bottles to map your profile.'),
  ).toBeOnTheScreen();
});

test('a free member gets the radar, with the Pro sections locked', async () => {
  await renderApp(await createCollector(), 'scent-dna');
  expect(
    await screen.findByLabelText(/^Your profile, out of 100/),
  ).toBeOnTheScreen();
  expect(await screen.findAllByText('Unlock with Pro')).toHaveLength(2);
});

test('a private fragrance without accords is reported as left out', async () => {
  const member = await createCollector();
  await addBottle(member, {
    fragranceId: (await addPrivateFragrance(member)).id,
  });
  await renderApp(member, 'scent-dna');
  expect(await screen.findByText(/^1 bottle is left out/)).toBeOnTheScreen();
});

test('a Pro member gets a layering idea with its reason', async () => {
  await renderApp(await createCollector({isPro: true}), 'scent-dna');
  expect(
    await screen.findByText(/Khamrah makes it sweet.*Shared: woody\.$/),
  ).toBeOnTheScreen();
});

test('a Pro member gets candles with their match', async () => {
  const [aventus] = fakeApi.state.fragrances;
  fakeApi.state.fragrances.push({
    ...aventus,
    id: 'birch-candle',
    kind: 'candle',
  });
  const member = await fakeApi.createMember({isPro: true});
  await addBottle(member);
  await renderApp(member, 'scent-dna');
  expect(await screen.findByText('100% match')).toBeOnTheScreen();
});
