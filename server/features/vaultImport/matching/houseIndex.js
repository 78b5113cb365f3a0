import {groupByKeys} from '../../../core/grouping.js';
import {EAU_PATTERN} from './readings.js';
import {
  createKey,
  createPhrase,
  isMisspelling,
  removeFromPhrase,
  splitGender,
  splitPhrase,
} from './tokens.js';

// "Rose Oud" and "Oud Rose" can be two fragrances. Longer names are not.
const MIN_REORDERED_TOKEN_COUNT = 3;

/** Equal for "Born in Roma for Men" and "Uomo Born in Roma". */
function createUnorderedKey(phrase) {
  const {gender, baseName} = splitGender(phrase);
  const tokens = splitPhrase(baseName);
  if (tokens.length >= MIN_REORDERED_TOKEN_COUNT) {
    tokens.sort();
  }
  return baseName && `${tokens.join('')}:${gender}`;
}

/** Tells "br 540" and "one million" from keywords such as "private blend". */
function isNickname(keyword, phrase) {
  const tokens = splitPhrase(phrase);
  return (
    keyword[0] === phrase[0] ||
    splitPhrase(keyword).some(token => tokens.includes(token))
  );
}

function listAliases({phrase, shortPhrase, versions}) {
  const keywords = versions.flatMap(version => version.labelKeywords);
  const keywordAliases = keywords
    .map(createPhrase)
    .flatMap(keyword => [
      `${keyword} ${phrase}`,
      `${phrase} ${keyword}`,
      isNickname(keyword, phrase) ? keyword : '',
    ]);
  // "Baccarat Rouge" is Baccarat Rouge 540. A single digit marks a sequel.
  const unnumberedName = shortPhrase.match(/^(\D+ \D+) \d{2,}$/)?.[1] ?? '';
  return [...keywordAliases, unnumberedName];
}

/**
 * Looks names up among one house's fragrances. A product is a name with its
 * `versions`, best known first: Sauvage as EDT, EDP and Parfum.
 */
export function createHouseIndex(fragrances) {
  const [{house: name, houseAliases}] = fragrances;
  const phrases = [name, ...houseAliases].map(createPhrase).filter(Boolean);
  const alternatives = phrases.toSorted((a, b) => b.length - a.length);
  const housePattern = new RegExp(
    `(?<=^| )(?:de? )?(?:${alternatives.join('|')})(?= |$)`,
    'g',
  );
  const removeHouse = phrase => removeFromPhrase(phrase, housePattern);
  const createShortKey = phrase => createKey(removeHouse(phrase));

  const sortedFragrances = fragrances.toSorted(
    (a, b) => b.popularity - a.popularity || a.year - b.year,
  );
  const versionsByPhrase = groupByKeys(sortedFragrances, fragrance => [
    removeFromPhrase(createPhrase(fragrance.name), EAU_PATTERN) || phrases[0],
  ]);
  const products = [...versionsByPhrase].map(([phrase, versions]) => {
    const shortPhrase = removeHouse(phrase);
    return {phrase, shortPhrase, versions, ...splitGender(shortPhrase)};
  });
  const words = [
    ...new Set(products.flatMap(({phrase}) => splitPhrase(phrase))),
  ];

  const byName = groupByKeys(products, ({phrase}) => [createKey(phrase)]);
  const byShortName = groupByKeys(products, ({phrase}) => [
    createShortKey(phrase),
  ]);
  const byAlias = groupByKeys(products, product =>
    listAliases(product).map(createShortKey),
  );
  const byUnorderedName = groupByKeys(products, ({shortPhrase}) => [
    createUnorderedKey(shortPhrase),
  ]);
  const byBaseName = groupByKeys(products, ({baseName}) => [baseName]);

  /** Given an "Eros Pour Femme", "Eros for Men" can only be "Eros". */
  function findByImpliedGender(shortPhrase) {
    const {gender, baseName} = splitGender(shortPhrase);
    const namesakes = (gender && byBaseName.get(baseName)) || [];
    const isImplied =
      namesakes.length > 1 && namesakes.every(other => other.gender !== gender);
    return isImplied ? namesakes.filter(other => !other.gender) : [];
  }

  return {
    makesClones: fragrances.some(({tier}) => tier === 'clone'),
    phrases,
    products,
    productKeys: [...byName.keys(), ...byAlias.keys()],
    words,
    removeHouse,

    /** The products that account for every word of `phrase`, most literal first. */
    findProducts(phrase) {
      const shortPhrase = removeHouse(phrase);
      return [
        // Chloé's "Eau de Parfum" is the fragrance that has the house's name.
        byName.get(createKey(phrase || phrases[0])),
        byShortName.get(createKey(shortPhrase)),
        byAlias.get(createKey(shortPhrase)),
        byUnorderedName.get(createUnorderedKey(shortPhrase)),
        findByImpliedGender(shortPhrase),
      ].flatMap(matches => (matches?.length === 1 ? matches : []));
    },

    /** For "Eternity", "Eternity for Men". */
    findGenderedProducts(phrase) {
      const namesakes = byBaseName.get(removeHouse(phrase)) ?? [];
      return namesakes.filter(({gender}) => gender);
    },

    correctWord(word) {
      const corrections = words.filter(known => isMisspelling(word, known));
      return corrections.length === 1 ? corrections[0] : word;
    },
  };
}
