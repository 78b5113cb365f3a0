import Big from 'big.js';

export const LIBRARY_CURRENCY = 'USD';

/** Rounds a Big, string or number to 2 decimals, half up. */
export function roundMoney(amount) {
  return Big(amount).round(2, Big.roundHalfUp).toNumber();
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
