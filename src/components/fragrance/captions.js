import {getSizeUnit} from '@spritzfolk/rules/bottles';
import {SAVINGS_SIZE_ML} from '@spritzfolk/rules/dupes';
import {formatMoney} from '@spritzfolk/rules/money';

import {capitalize} from '../../format';

/** Accords or notes as one line: "Fruity, woody, citrus". */
export function formatScentList(names) {
  return capitalize(names.join(', '));
}

/** The estimated retail price of the amount that savings are quoted for. */
export function formatRetailPrice(fragrance) {
  const price = formatMoney(fragrance.retailPricePerMl * SAVINGS_SIZE_ML);
  return `${price} per ${SAVINGS_SIZE_ML} ${getSizeUnit(fragrance.kind)}`;
}
