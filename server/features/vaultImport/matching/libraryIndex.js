import {setImmediate as yieldToEventLoop} from 'node:timers/promises';

import {groupByKeys} from '../../../core/grouping.js';
import {createHouseIndex} from './houseIndex.js';
import {
  createKey,
  isMisspelling,
  removeFromPhrase,
  splitPhrase,
} from './tokens.js';

const TRADE_WORD_PATTERN =
  /\b(?:maison|house of|(?:les )?parfums?|perfumes?|perfumery|fragrances?|beauty|cosmetics|co|paris|london|milano|new york)\b/g;
const MAX_HOUSE_TOKEN_COUNT = 6;

function createTradeKey(phrase) {
  return createKey(removeFromPhrase(phrase, TRADE_WORD_PATTERN));
}

async function indexHouses(fragrances) {
  const fragrancesByHouse = groupByKeys(fragrances, ({houseId}) => [houseId]);
  const houses = [];
  for (const houseFragrances of fragrancesByHouse.values()) {
    houses.push(createHouseIndex(houseFragrances));
    await yieldToEventLoop();
  }
  return houses;
}

/** Looks houses up by name. Each house is a result of `createHouseIndex`. */
export async function createLibraryIndex(fragrances) {
  const houses = await indexHouses(fragrances);
  const byName = groupByKeys(houses, ({phrases}) => phrases.map(createKey));
  const byTradeName = groupByKeys(houses, ({phrases}) =>
    phrases.map(createTradeKey),
  );
  const byProductName = groupByKeys(houses, ({productKeys}) => productKeys);
  const houseKeys = [...byName.keys()];
  const knownWords = new Set(houses.flatMap(({words}) => words));

  function findHouse(phrase) {
    const key = createKey(phrase);
    const matches =
      byName.get(key) ??
      byTradeName.get(createTradeKey(phrase)) ??
      byName.get(houseKeys.find(houseKey => isMisspelling(key, houseKey)));
    return matches?.[0] ?? null;
  }

  /** Each `{house, rest}` for a house that starts or ends `phrase`, longest first. */
  function splitHouses(phrase) {
    const tokens = splitPhrase(phrase);
    const leading = [];
    const trailing = [];
    const maxLength = Math.min(tokens.length, MAX_HOUSE_TOKEN_COUNT);
    for (let length = maxLength; length > 0; length--) {
      leading.push([tokens.slice(0, length), tokens.slice(length)]);
      trailing.push([tokens.slice(-length), tokens.slice(0, -length)]);
    }
    return [...leading, ...trailing].flatMap(([houseTokens, restTokens]) => {
      const matches = byName.get(houseTokens.join('')) ?? [];
      return matches.map(house => ({house, rest: restTokens.join(' ')}));
    });
  }

  return {
    findHouse,
    splitHouses,
    findHousesWithProduct: phrase => byProductName.get(createKey(phrase)) ?? [],

    /** A word of any library name is never a misspelling: "Intenso" stays. */
    correctPhrase: (phrase, house) =>
      splitPhrase(phrase)
        .map(word => (knownWords.has(word) ? word : house.correctWord(word)))
        .join(' '),
  };
}
