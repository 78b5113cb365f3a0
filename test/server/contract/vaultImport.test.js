import assert from 'node:assert/strict';
import {before, test} from 'node:test';

import {describeContract} from '../../support/contract.js';

const SHEET = [
  'House,Name,Size,Price',
  'Creed,Aventus,3.4 oz,300',
  'Lattafa,Khamrah Midsummer,50,',
  'Backyard Blends,Wet Slate,30,45',
].join('\n');
const PROFILE = [1, 0.8, 0.5, 0.4, 0.2, 0.5, 0, 0, 0, 0];

describeContract('import and home scents', server => {
  let member, rows;

  before(async () => {
    member = await server.createMember();
    ({rows} = await member.upload('/vault/import/preview', SHEET));
  });

  test('a matched row has its fragrance and no problem', () => {
    const {fragrance, sizeMl, problem} = rows[0];
    assert.deepEqual(
      [fragrance.id, sizeMl, problem],
      ['creed-aventus-edp', 100, null],
    );
  });

  test('a doubtful row has candidates and a problem, but no fragrance', () => {
    const {fragrance, candidates, problem} = rows[1];
    assert.deepEqual(
      [fragrance, candidates[0].id, problem],
      [null, 'lattafa-khamrah-edp', 'No exact match in the library.'],
    );
  });

  test('a row outside the library keeps what the member wrote', () => {
    const names = {house: 'Backyard Blends', name: 'Wet Slate'};
    assert.deepEqual(rows[2], {
      rowNumber: 4,
      ...names,
      fragrance: null,
      candidates: [],
      privateFields: {...names, concentration: null, kind: 'fragrance'},
      format: 'bottle',
      status: 'owned',
      sizeMl: 30,
      fillPct: null,
      purchasePrice: 45,
      currency: 'USD',
      isCurrencyAssumed: true,
      isFavorite: false,
      notes: '',
      createdAt: null,
      hasUnreadableCell: false,
      problem: 'Not in the library.',
    });
  });

  test('pasted text gives the same rows as a file', async () => {
    const preview = await member.post('/vault/import/preview-text', {
      text: SHEET,
    });
    assert.deepEqual(preview.rows, rows);
  });

  test('a sheet with only a header is refused', () =>
    assert.rejects(member.upload('/vault/import/preview', 'House,Name\n'), {
      status: 400,
      message: /^No fragrances found/,
    }));

  test('home scent matches are refused to a free member', () =>
    assert.rejects(member.post('/home-scents/matches', {profile: PROFILE}), {
      status: 403,
      code: 'pro_required',
    }));
});
