import {parsePrice} from '@spritzfolk/rules/bottleInput';
import {LIBRARY_CURRENCY} from '@spritzfolk/rules/money';
import {
  validateFragranceName,
  validateHouseName,
  validatePrivateAccords,
  validateRetailPrice,
} from '@spritzfolk/rules/privateFragrances';

/** Members know what a bottle costs, not a millilitre. */
export const PRICED_SIZE_ML = 100;

export function createFormValues(fragrance) {
  const {retailPricePerMl} = fragrance;
  return {
    name: fragrance.name,
    house: fragrance.house,
    kind: fragrance.kind,
    concentration: fragrance.concentration,
    accords: fragrance.accords,
    isSuggested: fragrance.isSuggested,
    price:
      retailPricePerMl === null
        ? ''
        : (retailPricePerMl * PRICED_SIZE_ML).toFixed(2),
  };
}

function parseRetailPrice(text) {
  const {value: price, error} = parsePrice(text);
  if (error || price.currency !== LIBRARY_CURRENCY) {
    return {error: error ?? 'Give this price in US dollars.'};
  }
  const value =
    price.amount === null
      ? null
      : Number((price.amount / PRICED_SIZE_ML).toFixed(4));
  return {value, error: validateRetailPrice(value)};
}

export function parseFormValues({price, ...values}) {
  const name = values.name.trim();
  const house = values.house.trim();
  const retailPrice = parseRetailPrice(price);
  return {
    fields: {
      ...values,
      name,
      house,
      concentration: values.kind === 'fragrance' ? values.concentration : null,
      retailPricePerMl: retailPrice.value,
    },
    errors: {
      name: validateFragranceName(name),
      house:
        values.isSuggested && !house
          ? 'Name the house to suggest it for the library.'
          : validateHouseName(house),
      price: retailPrice.error,
      accords: validatePrivateAccords(values.accords),
    },
  };
}
