import multipart from '@fastify/multipart';
import {parsePrice, parseSize} from '@spritzfolk/rules/bottleInput';
import {BOTTLE_DEFAULTS} from '@spritzfolk/rules/bottles';
import {rankHomeScents} from '@spritzfolk/rules/scentProfile';
import Papa from 'papaparse';

import {assertValid, createError} from './errors.js';

/** Matches whole names, and offers a pillar as the candidate for its flanker. */
function matchFragrance(fragrances, house, name) {
  const pillars = fragrances.filter(
    entry => entry.house === house && name.startsWith(entry.name),
  );
  const fragrance = pillars.find(entry => entry.name === name);
  if (fragrance) {
    return {fragrance, candidates: [], problem: null};
  }
  const problem =
    pillars.length > 0
      ? 'No exact match in the library.'
      : 'Not in the library.';
  return {fragrance: null, candidates: pillars, problem};
}

/** Reads only the columns House, Name, Size and Price. */
function previewSheet(state, text) {
  const {data} = Papa.parse(text, {header: true, skipEmptyLines: true});
  assertValid(
    data.length === 0 &&
      'No fragrances found. Give each one a row, with its house and name.',
  );
  const rows = data.map((cells, index) => {
    const {
      House: house,
      Name: name,
      Size: size = '',
      Price: price = '',
    } = cells;
    const {amount, currency} = parsePrice(price).value;
    return {
      ...BOTTLE_DEFAULTS,
      ...matchFragrance(state.fragrances, house, name),
      rowNumber: index + 2,
      house,
      name,
      privateFields: {house, name, concentration: null, kind: 'fragrance'},
      sizeMl: parseSize(size).value ?? null,
      fillPct: null,
      purchasePrice: amount,
      currency,
      isCurrencyAssumed: /^[\d.]*$/.test(price),
      createdAt: null,
      hasUnreadableCell: false,
    };
  });
  return {rows, skippedRowNumbers: [], ignoredColumns: []};
}

export function registerVaultImportRoutes(app, state) {
  app.register(multipart);
  app.post('/vault/import/preview', async request => {
    const file = await request.file();
    return previewSheet(state, String(await file.toBuffer()));
  });
  app.post('/vault/import/preview-text', ({body}) =>
    previewSheet(state, body.text),
  );
  app.post('/home-scents/matches', ({viewer, body}) => {
    if (!viewer.pro.active) {
      throw createError(403, 'pro_required', 'This is part of Spritzfolk Pro.');
    }
    return {
      items: rankHomeScents(state.fragrances, body.profile),
      nextCursor: null,
    };
  });
}
