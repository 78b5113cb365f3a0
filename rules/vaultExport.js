import Papa from 'papaparse';

import {FORMAT_LABELS, STATUS_LABELS} from './bottles.js';
import {FORMULA_PATTERN, PRIVATE_FRAGRANCE_MARKER} from './sheets.js';

// Without it, Excel reads UTF-8 as the system's code page.
const BYTE_ORDER_MARK = '\uFEFF';

const IDENTITY_COLUMNS = {
  House: ({fragrance}) => fragrance.house,
  Name: ({fragrance}) => fragrance.name,
  Concentration: ({fragrance}) => fragrance.concentration,
  Format: ({format}) => FORMAT_LABELS[format],
  'Size (ml)': ({sizeMl}) => sizeMl,
};

const BOTTLE_COLUMNS = {
  ...IDENTITY_COLUMNS,
  'Fill (%)': ({fillPct}) => fillPct,
  Status: ({status}) => STATUS_LABELS[status],
  'Purchase price': ({purchasePrice}) => purchasePrice,
  Currency: ({currency}) => currency,
  Favourite: ({isFavorite}) => (isFavorite ? 'Yes' : 'No'),
  Notes: ({notes}) => notes,
  Wears: ({wears}) => wears.length,
  'Last worn': ({wears}) => wears[0]?.date,
  'Estimated value (USD)': ({value}) => value,
  'Retail price per ml (USD)': ({fragrance}) => fragrance.retailPricePerMl,
  Accords: ({fragrance}) => fragrance.accords.join(', '),
  Kind: ({fragrance}) => fragrance.kind,
  Added: ({createdAt}) => createdAt,
  'Spritzfolk ID': ({fragrance}) =>
    fragrance.isPrivate ? PRIVATE_FRAGRANCE_MARKER : fragrance.id,
};

const WEAR_COLUMNS = {
  'Worn on': ({wear}) => wear.date,
  ...IDENTITY_COLUMNS,
  Note: ({wear}) => wear.note,
};

function formatCsv(columns, records) {
  const readers = Object.values(columns);
  const rows = records.map(record => readers.map(read => read(record)));
  return (
    BYTE_ORDER_MARK +
    Papa.unparse([Object.keys(columns), ...rows], {
      escapeFormulae: FORMULA_PATTERN,
    })
  );
}

/** @param bottles Each with its `fragrance`, `value` and `wears`, newest first. */
export function formatBottlesCsv(bottles) {
  return formatCsv(BOTTLE_COLUMNS, bottles);
}

/** One row for each wear of `bottles`, oldest first. */
export function formatWearsCsv(bottles) {
  const records = bottles
    .flatMap(bottle => bottle.wears.map(wear => ({...bottle, wear})))
    .sort((a, b) => (a.wear.date > b.wear.date) - (a.wear.date < b.wear.date));
  return formatCsv(WEAR_COLUMNS, records);
}
