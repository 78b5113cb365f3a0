import Big from 'big.js';

import {LIBRARY_CURRENCY, roundMoney} from './money.js';
import {validateVaultText} from './vaultText.js';

export const FREE_BOTTLE_LIMIT = 10;
export const LOW_JUICE_FILL_PCT = 15;
export const VALUE_HISTORY_DAYS = 30;

const MIN_SIZE_ML = 0.1;
const MAX_SIZE_ML = 10_000;
const MAX_PRICE = 999_999_999;
const MAX_NOTES_CHARACTERS = 2000;

export const VAULT_FULL_MESSAGE = `A free Vault holds ${FREE_BOTTLE_LIMIT} bottles. Pro has room for them all.`;
export const READ_ONLY_MESSAGE = `Without Pro, only your first ${FREE_BOTTLE_LIMIT} bottles can be edited or worn.`;

export const FORMAT_LABELS = {
  bottle: 'Bottle',
  decant: 'Decant',
  sample: 'Sample',
};

export const STATUS_LABELS = {
  owned: 'Owned',
  wishlist: 'Wishlist',
  finished: 'Finished',
  sold: 'Sold',
  givenAway: 'Given away',
};

export const GONE_STATUSES = ['finished', 'sold', 'givenAway'];

export const BOTTLE_DEFAULTS = {
  format: 'bottle',
  status: 'owned',
  sizeMl: 100,
  fillPct: 100,
  purchasePrice: null,
  currency: LIBRARY_CURRENCY,
  isFavorite: false,
  notes: '',
};

/** Only owned bottles count towards the cap, the value and the scent profile. */
export function isOwned(bottle) {
  return bottle?.status === 'owned' && !bottle.isDeleted;
}

export function isLowJuice(bottle) {
  return (
    isOwned(bottle) && bottle.isFavorite && bottle.fillPct <= LOW_JUICE_FILL_PCT
  );
}

/** In `LIBRARY_CURRENCY`. Null for a private fragrance without a price. */
export function estimateValue({sizeMl, fillPct}, {retailPricePerMl}) {
  return retailPricePerMl === null
    ? null
    : roundMoney(Big(retailPricePerMl).times(sizeMl).times(fillPct).div(100));
}

/** In the bottle's own currency. Null without a purchase price. */
export function computeCostPerWear(purchasePrice, wearCount) {
  return purchasePrice === null
    ? null
    : roundMoney(Big(purchasePrice).div(Math.max(wearCount, 1)));
}

/** Oldest first. The id breaks ties, so every phone and the server agree. */
export function compareByCreation(a, b) {
  const key = a.createdAt === b.createdAt ? 'id' : 'createdAt';
  return a[key] < b[key] ? -1 : 1;
}

/** The ids of the owned bottles that a member without Pro cannot edit. */
export function findReadOnlyIds(bottles) {
  const ownedBottles = bottles.filter(isOwned).sort(compareByCreation);
  return new Set(ownedBottles.slice(FREE_BOTTLE_LIMIT).map(({id}) => id));
}

/** A candle's `sizeMl` and price are in grams. */
export function getSizeUnit(kind) {
  return kind === 'candle' ? 'g' : 'ml';
}

export function formatSize(sizeMl, kind) {
  return `${sizeMl} ${getSizeUnit(kind)}`;
}

function isDecimalInRange(value, min, max) {
  return (
    typeof value === 'number' &&
    value >= min &&
    value <= max &&
    Big(value).round(2).eq(value)
  );
}

export function validateSize(sizeMl) {
  return isDecimalInRange(sizeMl, MIN_SIZE_ML, MAX_SIZE_ML)
    ? null
    : `Enter a size from ${MIN_SIZE_ML} to ${MAX_SIZE_ML} ml.`;
}

export function validateFill(fillPct) {
  return Number.isInteger(fillPct) && fillPct >= 0 && fillPct <= 100
    ? null
    : 'Enter a fill level from 0 to 100%.';
}

export function validatePrice(price) {
  return price === null || isDecimalInRange(price, 0, MAX_PRICE)
    ? null
    : `Enter a price from 0 to ${MAX_PRICE}.`;
}

export function validateNotes(notes) {
  return validateVaultText(notes, MAX_NOTES_CHARACTERS);
}
