import {
  FORMAT_LABELS,
  formatSize,
  isOwned,
  STATUS_LABELS,
} from '@spritzfolk/rules/bottles';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';

import {formatDate} from '../../format';

const MAX_RELATIVE_DAYS = 30;

/** `parseISO` reads a bare date in the local zone, so the day never shifts. */
export function formatDay(date) {
  return formatDate(parseISO(date));
}

export function formatFullDay(date) {
  return format(parseISO(date), 'EEE d MMM yyyy');
}

export function describeLastWear({wears}, today) {
  if (wears.length === 0) {
    return 'Not worn yet';
  }
  const [{date}] = wears;
  const dayCount = differenceInCalendarDays(parseISO(today), parseISO(date));
  if (dayCount < 0 || dayCount > MAX_RELATIVE_DAYS) {
    return `Worn ${formatDay(date)}`;
  }
  return `Worn ${['today', 'yesterday'][dayCount] ?? `${dayCount} days ago`}`;
}

/** "100 ml · 40%", or "5 ml decant" for one that is not on the shelf. */
export function describeContents(bottle) {
  const noun = FORMAT_LABELS[bottle.format].toLowerCase();
  const size = formatSize(bottle.sizeMl, bottle.fragrance.kind);
  const container = bottle.format === 'bottle' ? size : `${size} ${noun}`;
  return isOwned(bottle) ? `${container} · ${bottle.fillPct}%` : container;
}

/** The props of the bottle's `Flag`. The label is empty when it needs none. */
export function getBottleFlag(bottle) {
  if (bottle.isLow) {
    return {label: 'Low', color: 'danger'};
  }
  const label = isOwned(bottle) ? '' : STATUS_LABELS[bottle.status];
  const color = bottle.status === 'wishlist' ? 'primary' : 'textSecondary';
  return {label, color};
}

/** A finished bottle is drawn empty, and keeps its fill in case it comes back. */
export function getDrawnFillPct({status, fillPct}) {
  return status === 'finished' ? 0 : fillPct;
}
