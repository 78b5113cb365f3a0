import {findConcentration, tokenizeName} from '@spritzfolk/rules/nameTokens';

import {matchFragrance} from './matching/matcher.js';
import {findValue, isVariant} from './sheet/vocabulary.js';

const HOUSE_AND_NAME_PATTERNS = [
  /^(?<house>.+?)(?: [-–—|]|:) (?<name>.+)$/,
  /^(?<name>.+) by (?<house>.+)$/,
];

/** "Sauvage" with the concentration "Elixir" is Sauvage Elixir. */
function appendVariant(name, variant) {
  const nameTokens = tokenizeName(name);
  const tokens = isVariant(variant) ? tokenizeName(variant) : [];
  return [name, ...tokens.filter(token => !nameTokens.includes(token))].join(
    ' ',
  );
}

function readPrivateFields({house, name, concentration}) {
  const parts = house
    ? null
    : HOUSE_AND_NAME_PATTERNS.map(pattern => name.match(pattern)).find(Boolean);
  return {
    house,
    name,
    ...parts?.groups,
    concentration: findConcentration(tokenizeName(concentration)),
    kind: /\bcandle\b/i.test(`${name} ${concentration}`)
      ? 'candle'
      : 'fragrance',
  };
}

/** Identifies a row by the house and name that the member wrote. */
export function identifyWrittenRecord(record, library) {
  const match = matchFragrance(library, {
    house: record.house,
    name: appendVariant(record.name, record.concentration),
    gender: findValue('gender', record.gender),
  });
  return {...match, privateFields: readPrivateFields(record)};
}
