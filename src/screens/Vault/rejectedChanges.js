import {createSelector} from '@reduxjs/toolkit';
import {
  FORMAT_LABELS,
  formatSize,
  STATUS_LABELS,
} from '@spritzfolk/rules/bottles';
import {formatMoney} from '@spritzfolk/rules/money';
import {canCreateRecord} from '@spritzfolk/rules/vaultWrites';

import {groupBy} from '../../store/vault/groupBy';
import {overlayWrites} from '../../store/vault/overlay';
import {selectRejectedEntries, selectVault} from '../../store/vault/selectors';
import {formatDay} from './captions';

const RECORD_NAMES = {
  bottles: 'bottle',
  wears: 'wear',
  privateFragrances: 'fragrance',
};

const FIELD_FORMATTERS = {
  name: String,
  house: String,
  status: status => STATUS_LABELS[status],
  format: format => FORMAT_LABELS[format],
  sizeMl: formatSize,
  fillPct: fillPct => `${fillPct}% full`,
  purchasePrice: (price, {currency}) =>
    price !== null && formatMoney(price, currency),
  isFavorite: isFavorite => isFavorite && 'Favourite',
  date: formatDay,
  note: String,
  notes: String,
};

/** "Add wear: 10 Aug · Rainy day". Typed text is included, so it can be copied. */
function describeWrite(write) {
  const {collection, fields} = write;
  if (fields.isDeleted) {
    return `Delete ${RECORD_NAMES[collection]}`;
  }
  const action = `${canCreateRecord(write) ? 'Add' : 'Edit'} ${RECORD_NAMES[collection]}`;
  const details = Object.entries(FIELD_FORMATTERS)
    .map(([name, format]) => name in fields && format(fields[name], fields))
    .filter(Boolean);
  return details.length > 0 ? `${action}: ${details.join(' · ')}` : action;
}

/** A rejected bottle is in no selector's result, so this overlays the whole queue. */
function overlayQueue(vault, collection) {
  const writes = vault.queue
    .map(entry => entry.write)
    .filter(write => write.collection === collection);
  return overlayWrites(vault[collection], writes);
}

/** The rejected writes, as one `{id, title, …}` per bottle or private fragrance. */
export const selectRejectedChanges = createSelector(
  [selectRejectedEntries, selectVault],
  (rejectedEntries, vault) => {
    const bottles = overlayQueue(vault, 'bottles');
    const fragrances = {
      ...vault.fragrances,
      ...overlayQueue(vault, 'privateFragrances'),
    };
    const groups = groupBy(
      rejectedEntries,
      ({write}) => write.fields.bottleId ?? write.recordId,
    );
    return [...groups].map(([id, entries]) => ({
      id,
      title: fragrances[bottles[id]?.fragranceId ?? id]?.name ?? 'Bottle',
      // The first rejection is the cause of those that follow it.
      rejection: entries[0].rejection,
      description: entries.map(({write}) => describeWrite(write)).join('\n'),
      writeIds: entries.map(({write}) => write.id),
    }));
  },
);
