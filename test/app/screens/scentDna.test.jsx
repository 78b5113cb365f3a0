import {addBottle, addBottles, addPrivateFragrance} from '../../support/vault';
import {
  expectLabel,
  expectText,
  expectTextCount,
  fakeApi,
  renderApp,
} from '../support/renderApp';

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
  await expectText('Add bottles to map your profile.');
});

test('a free member gets the radar, with the Pro sections locked', async () => {
  await renderApp(await createCollector(), 'scent-dna');
  await expectLabel(/^Your profile, out of 100/);
  await expectTextCount('Unlock with Pro', 2);
});

test('a private fragrance without accords is reported as left out', async () => {
  const member = await createCollector();
  await addBottle(member, {
    fragranceId: (await addPrivateFragrance(member)).id,
  });
  await renderApp(member, 'scent-dna');
  await expectText(/^1 bottle is left out/);
});

test('a Pro member gets a layering idea with its reason', async () => {
  await renderApp(await createCollector({isPro: true}), 'scent-dna');
  await expectText(/Khamrah makes it sweet.*Shared: woody\.$/);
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
  await expectText('100% match');
});
