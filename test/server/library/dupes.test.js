import assert from 'node:assert/strict';
import {after, test} from 'node:test';

import {readLibraryFiles} from '../../../server/features/library/files.js';
import {startTestServer} from '../../support/server.js';

const SAMPLE_INTERVAL = 30;

const server = await startTestServer();
after(() => server.close());
const {fragrances} = await readLibraryFiles();

// The reference shares no code with rules/, so that a mistake there shows.
function scorePair(original, candidate) {
  const multiply = (a, b) =>
    a.dims.reduce((sum, value, index) => sum + value * b.dims[index], 0);
  const cosine =
    multiply(original, candidate) /
    Math.sqrt(multiply(original, original) * multiply(candidate, candidate));
  const intersect = field =>
    original[field].filter(value => candidate[field].includes(value));
  const sharedAccords = intersect('accords');
  const accordShare = sharedAccords.length / original.accords.length;
  const priceGap = original.retailPricePerMl - candidate.retailPricePerMl;
  return {
    dupe: {
      id: candidate.id,
      sharedAccords,
      isKnownAlternative: candidate.alternativeTo.includes(original.id),
      matchPct: Math.round(100 * cosine * (0.5 + 0.5 * accordShare)),
      savings: Math.round(priceGap * 100 * 100) / 100,
    },
    sharedNoteCount: intersect('notes').length,
  };
}

function findDupesByBruteForce(original) {
  return fragrances
    .filter(entry => entry.kind === 'fragrance' && entry !== original)
    .map(candidate => scorePair(original, candidate))
    .filter(({dupe}) => dupe.matchPct >= 60 && dupe.savings >= 0)
    .sort(
      (a, b) =>
        b.dupe.matchPct - a.dupe.matchPct ||
        b.dupe.isKnownAlternative - a.dupe.isKnownAlternative ||
        b.sharedNoteCount - a.sharedNoteCount ||
        b.dupe.savings - a.dupe.savings ||
        (a.dupe.id < b.dupe.id ? -1 : 1),
    )
    .slice(0, 20)
    .map(({dupe}) => dupe);
}

test('the dupes route equals a brute-force run of the formula', async () => {
  const member = await server.createMember({isPro: true});
  const originals = fragrances.filter(
    (_, index) => index % SAMPLE_INTERVAL === 0,
  );
  for (const original of originals) {
    const {items} = await member.get(`/fragrances/${original.id}/dupes`);
    assert.deepEqual(
      items.map(({fragrance, ...fields}) => ({id: fragrance.id, ...fields})),
      findDupesByBruteForce(original),
      original.id,
    );
  }
});
