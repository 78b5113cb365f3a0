import assert from 'node:assert/strict';
import {before, test} from 'node:test';

import {describeContract} from '../../support/contract.js';
import {listIds} from '../../support/lists.js';

const AVENTUS = 'creed-aventus-edp';
const CLUB_DE_NUIT = 'armaf-club-de-nuit-intense-man-edt';
const DUPES_PATH = `/fragrances/${AVENTUS}/dupes`;
const RESEMBLANCES_PATH = `/fragrances/${AVENTUS}/resemblances`;

describeContract('library', server => {
  let freeMember, proMember;

  before(async () => {
    freeMember = await server.createMember();
    proMember = await server.createMember({isPro: true});
  });

  test('search lists the named fragrance first', async () => {
    const [firstId] = await listIds(
      freeMember,
      '/search?type=fragrances&q=Aventus',
    );
    assert.equal(firstId, AVENTUS);
  });

  test('a free member gets the top three dupes without the paid fields', async () => {
    const {items: proItems} = await proMember.get(DUPES_PATH);
    assert.deepEqual(await freeMember.get(DUPES_PATH), {
      items: proItems.slice(0, 3).map(dupe => ({
        fragrance: dupe.fragrance,
        sharedAccords: dupe.sharedAccords,
        isKnownAlternative: dupe.isKnownAlternative,
      })),
      nextCursor: null,
      lockedCount: proItems.length - 3,
    });
  });

  test('a Pro member gets more dupes, each with its match and savings', async () => {
    const {items} = await proMember.get(DUPES_PATH);
    assert.ok(items.length > 3);
    assert.ok(items.every(dupe => dupe.matchPct >= 60 && dupe.savings >= 0));
  });

  test('a known alternative among the dupes is marked', async () => {
    const {items} = await proMember.get(DUPES_PATH);
    const dupe = items.find(({fragrance}) => fragrance.id === CLUB_DE_NUIT);
    assert.equal(dupe.isKnownAlternative, true);
  });

  test('a free member sees what a fragrance is known to resemble', async () => {
    const {originals} = await freeMember.get(
      `/fragrances/${CLUB_DE_NUIT}/resemblances`,
    );
    assert.deepEqual(
      originals.map(({id}) => id),
      [AVENTUS],
    );
  });

  test('a Pro member sees the known alternatives', async () => {
    const {alternatives} = await proMember.get(RESEMBLANCES_PATH);
    assert.ok(alternatives.some(({id}) => id === CLUB_DE_NUIT));
  });

  test('a free member gets only the count of known alternatives', async () => {
    const {alternatives} = await proMember.get(RESEMBLANCES_PATH);
    assert.deepEqual(await freeMember.get(RESEMBLANCES_PATH), {
      originals: [],
      alternatives: [],
      lockedCount: alternatives.length,
    });
  });

  test('an unknown fragrance answers 404 on every route', async () => {
    for (const suffix of ['', '/dupes', '/resemblances']) {
      await assert.rejects(freeMember.get(`/fragrances/unknown${suffix}`), {
        status: 404,
      });
    }
  });

  test('dupes need a session', async () => {
    await assert.rejects(server.guest.get(DUPES_PATH), {status: 401});
  });
});
