import {ACCORDS, deriveDimensions} from './accords.js';
import {isBlank} from './text.js';
import {validateVaultText} from './vaultText.js';

const MAX_PRIVATE_ACCORDS = 8;
const MAX_NAME_CHARACTERS = 120;
const MAX_RETAIL_PRICE_PER_ML = 9999;

export const PRIVATE_FRAGRANCE_DEFAULTS = {
  name: '',
  house: '',
  concentration: null,
  kind: 'fragrance',
  retailPricePerMl: null,
  accords: [],
  isSuggested: false,
};

/** Gives a private fragrance's record the shape of a library fragrance. */
export function expandPrivateFragrance(record) {
  return {
    ...record,
    isPrivate: true,
    tier: null,
    year: null,
    notes: [],
    dims: record.accords.length > 0 ? deriveDimensions(record) : null,
  };
}

export function validateHouseName(house) {
  return validateVaultText(house, MAX_NAME_CHARACTERS);
}

export function validateFragranceName(name) {
  return (
    validateVaultText(name, MAX_NAME_CHARACTERS) ??
    (isBlank(name) ? 'Enter the fragrance’s name.' : null)
  );
}

export function validateRetailPrice(pricePerMl) {
  const isInRange =
    typeof pricePerMl === 'number' &&
    pricePerMl >= 0 &&
    pricePerMl <= MAX_RETAIL_PRICE_PER_ML;
  return pricePerMl === null || isInRange
    ? null
    : `Enter a price of up to $${MAX_RETAIL_PRICE_PER_ML} per ml.`;
}

export function validatePrivateAccords(accords) {
  const isValid =
    Array.isArray(accords) &&
    accords.length <= MAX_PRIVATE_ACCORDS &&
    new Set(accords).size === accords.length &&
    accords.every(accord => ACCORDS.includes(accord));
  return isValid ? null : `Choose up to ${MAX_PRIVATE_ACCORDS} accords.`;
}
