import {COUNT_CAP} from '@spritzfolk/rules/posts';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {format} from 'date-fns/format';
import {isThisYear} from 'date-fns/isThisYear';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

export function formatDate(date) {
  return format(date, isThisYear(date) ? 'd MMM' : 'd MMM yyyy');
}

/** "now", "5m", "3h" or "2d", and the date after a week. */
export function formatAge(timestamp) {
  const minutes = differenceInMinutes(Date.now(), timestamp);
  if (minutes < 1) {
    return 'now';
  }
  if (minutes < MINUTES_PER_HOUR) {
    return `${minutes}m`;
  }
  if (minutes < MINUTES_PER_DAY) {
    return `${Math.floor(minutes / MINUTES_PER_HOUR)}h`;
  }
  const days = Math.floor(minutes / MINUTES_PER_DAY);
  return days < 7 ? `${days}d` : formatDate(timestamp);
}

// Hermes on iOS has no compact notation in Intl.NumberFormat.
export function formatCount(count) {
  if (count < 1000) {
    return String(count);
  }
  const [value, suffix] = count < 1e6 ? [count / 1e3, 'K'] : [count / 1e6, 'M'];
  return `${value < 10 ? Math.floor(value * 10) / 10 : Math.floor(value)}${suffix}`;
}

/** For counts that the server stops at `COUNT_CAP`. */
export function formatCappedCount(count) {
  return count >= COUNT_CAP ? `${COUNT_CAP - 1}+` : String(count);
}

export function pluralize(count, singular, plural = `${singular}s`) {
  return count === 1 ? singular : plural;
}

/** "1 wear" or "3 wears". */
export function formatQuantity(count, singular, plural) {
  return `${count} ${pluralize(count, singular, plural)}`;
}

/** "warm, woody and sweet". Hermes has no Intl.ListFormat. */
export function formatList(phrases) {
  return phrases.length > 1
    ? `${phrases.slice(0, -1).join(', ')} and ${phrases.at(-1)}`
    : phrases[0];
}

export function formatDuration(durationS) {
  const wholeSeconds = Math.round(durationS);
  const seconds = String(wholeSeconds % 60).padStart(2, '0');
  return `${Math.floor(wholeSeconds / 60)}:${seconds}`;
}

export function capitalize(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
