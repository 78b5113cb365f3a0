import assert from 'node:assert/strict';
import {after, test} from 'node:test';

import {startTestServer} from '../../support/server.js';

const server = await startTestServer();
const member = await server.createMember({isPro: true});
after(() => server.close());

function requestMatches(profile) {
  return member.post('/home-scents/matches', {profile});
}

test('a candle is the best match for its own dimensions', async () => {
  const candle = await member.get('/fragrances/diptyque-baies-candle');
  const {items} = await requestMatches(candle.dims);
  assert.deepEqual(
    [items[0].fragrance.id, items[0].matchPct],
    [candle.id, 100],
  );
});

test('a profile of zeros has no matches', async () => {
  const {items} = await requestMatches(Array(10).fill(0));
  assert.deepEqual(items, []);
});

test('a profile with nine dimensions is refused', () =>
  assert.rejects(requestMatches(Array(9).fill(0.5)), {status: 400}));
