import {eachMonthOfInterval} from 'date-fns/eachMonthOfInterval';
import {formatISO} from 'date-fns/formatISO';
import {isValid} from 'date-fns/isValid';
import {parseISO} from 'date-fns/parseISO';
import {subMonths} from 'date-fns/subMonths';

import {computeCostPerWear} from './bottles.js';
import {validateVaultText} from './vaultText.js';

const MAX_WEAR_NOTE_CHARACTERS = 1000;
const CHARTED_MONTH_COUNT = 12;

/** The `YYYY-MM-DD` of `date` in this device's time zone. */
export function formatLocalDate(date = new Date()) {
  return formatISO(date, {representation: 'date'});
}

export function validateWearDate(date) {
  const isWellFormed =
    typeof date === 'string' && /^[12]\d{3}-\d\d-\d\d$/.test(date);
  return isWellFormed && isValid(parseISO(date))
    ? null
    : 'Choose the day you wore it.';
}

export function validateWearNote(note) {
  return validateVaultText(note, MAX_WEAR_NOTE_CHARACTERS);
}

/** `{month: 'YYYY-MM', wearCount}` for the twelve months up to `today`. */
export function countWearsPerMonth(wears, today) {
  const end = parseISO(today);
  const start = subMonths(end, CHARTED_MONTH_COUNT - 1);
  return eachMonthOfInterval({start, end}).map(monthStart => {
    const month = formatLocalDate(monthStart).slice(0, 7);
    const monthWears = wears.filter(wear => wear.date.startsWith(month));
    return {month, wearCount: monthWears.length};
  });
}

/** `{date, costPerWear}` at the end of each day with a wear, oldest first. */
export function computeCostPerWearHistory(purchasePrice, wears) {
  const dates = wears.map(wear => wear.date).sort();
  const wearCountsByDate = new Map(
    dates.map((date, index) => [date, index + 1]),
  );
  return [...wearCountsByDate].map(([date, wearCount]) => ({
    date,
    costPerWear: computeCostPerWear(purchasePrice, wearCount),
  }));
}
