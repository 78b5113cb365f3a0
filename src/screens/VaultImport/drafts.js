import {BOTTLE_DEFAULTS, isOwned} from '@spritzfolk/rules/bottles';
import {
  createWrittenKey,
  findDuplicateRows,
} from '@spritzfolk/rules/importDuplicates';
import {v4 as createRandomUuid, v5 as createNameUuid} from 'uuid';

import {createPrivateFragrance} from '../../store/vault/actions';

const BOTTLE_ID_NAMESPACE = '6f1d3c52-8a47-4b0e-9c15-2e7ab04d9f63';
const DEFAULT_SIZES_ML = {
  bottle: BOTTLE_DEFAULTS.sizeMl,
  decant: 10,
  sample: 2,
};

/**
 * A row's text decides its bottle's id. A later import therefore recognises the
 * bottle even after the member has corrected its match or edited it.
 */
function assignBottleIds(rows, memberId) {
  const occurrenceCounts = new Map();
  return rows.map(row => {
    const key = `${row.format}:${createWrittenKey(row.privateFields ?? row)}`;
    const occurrence = occurrenceCounts.get(key) ?? 0;
    occurrenceCounts.set(key, occurrence + 1);
    const name = `${memberId}:${occurrence}:${key}`;
    return {...row, bottleId: createNameUuid(name, BOTTLE_ID_NAMESPACE)};
  });
}

function classifyRow(row, isDuplicate) {
  if (!row.privateFields) {
    return 'unusable';
  }
  if (isDuplicate) {
    return 'duplicate';
  }
  const hasCandidates = row.candidates.length > 0;
  if (!row.fragrance) {
    return hasCandidates ? 'doubtful' : 'private';
  }
  if (row.hasUnreadableCell) {
    return 'unreadable';
  }
  return hasCandidates ? 'assumed' : 'matched';
}

/**
 * A draft is a preview row with the member's decisions about it:
 * `{row, group, privateFragrance, isSelected, isEdited?, ...bottle fields}`.
 */
export function createDrafts(
  previewRows,
  {memberId, bottles, privateFragrances},
) {
  const rows = assignBottleIds(previewRows, memberId);
  const duplicateRows = findDuplicateRows(rows, bottles);
  const usedIds = new Set(bottles.map(({id}) => id));
  const privateByKey = new Map(
    privateFragrances.map(entry => [createWrittenKey(entry), entry]),
  );

  function getPrivateFragrance(fields) {
    const key = createWrittenKey(fields);
    if (!privateByKey.has(key)) {
      privateByKey.set(key, createPrivateFragrance(fields));
    }
    return privateByKey.get(key);
  }

  return rows.map(row => {
    const group = classifyRow(row, duplicateRows.has(row));
    const privateFragrance =
      row.privateFields && getPrivateFragrance(row.privateFields);
    const fragrance =
      row.fragrance ?? (group === 'doubtful' ? null : privateFragrance);
    return {
      row,
      group,
      privateFragrance,
      isSelected: Boolean(fragrance) && group !== 'duplicate',
      id: usedIds.has(row.bottleId) ? createRandomUuid() : row.bottleId,
      fragrance,
      sizeMl: row.sizeMl,
      fillPct: row.fillPct,
      purchasePrice: row.purchasePrice,
      currency: row.currency,
    };
  });
}

/** The entry for `addBottles`, with defaults for what the sheet leaves out. */
export function convertToBottle(draft) {
  const {format, status, isFavorite, notes, createdAt} = draft.row;
  const {id, fragrance, sizeMl, fillPct, purchasePrice, currency} = draft;
  return {
    id,
    fragrance,
    format,
    status,
    sizeMl: sizeMl ?? DEFAULT_SIZES_ML[format],
    fillPct: fillPct ?? (status === 'finished' ? 0 : BOTTLE_DEFAULTS.fillPct),
    purchasePrice,
    currency,
    isFavorite,
    notes,
    createdAt,
  };
}

/** Divides the selected drafts, in the sheet's order, at the free limit. */
export function planImport(drafts, freeSlotCount) {
  const selectedDrafts = drafts.filter(({isSelected}) => isSelected);
  const overLimitDrafts = new Set(
    selectedDrafts.filter(({row}) => isOwned(row)).slice(freeSlotCount),
  );
  return {
    addedDrafts: selectedDrafts.filter(draft => !overLimitDrafts.has(draft)),
    overLimitDrafts,
    undecidedCount: drafts.filter(isUndecided).length,
  };
}

export function isUndecided({group, fragrance}) {
  return group === 'doubtful' && !fragrance;
}
