import Big from 'big.js';
import currencyCodes from 'currency-codes';

export const LIBRARY_CURRENCY = 'USD';

/** The ISO 4217 currency names, by code. */
export const CURRENCY_NAMES = new Map(
  currencyCodes.data.map(({code, currency}) => [code, currency]),
);

/** Rounds a Big, string or number to 2 decimals, half up. */
export function roundMoney(amount) {
  return Big(amount).round(2, Big.roundHalfUp).toNumber();
}

/** Adds amounts of one currency, each already rounded to 2 decimals. */
export function sumMoney(amounts) {
  const totalCents = amounts.reduce(
    (cents, amount) => cents + Math.round(amount * 100),
    0,
  );
  return totalCents / 100;
}

// Constructing a formatter is slow in Hermes, and lists format every row.
const formattersByCurrency = new Map();

export function formatMoney(amount, currency = LIBRARY_CURRENCY) {
  if (!formattersByCurrency.has(currency)) {
    formattersByCurrency.set(
      currency,
      new Intl.NumberFormat('en-US', {
        style: 'currency',
        currency,
        minimumFractionDigits: 2,
        maximumFractionDigits: 2,
      }),
    );
  }
  return formattersByCurrency.get(currency).format(roundMoney(amount));
}
