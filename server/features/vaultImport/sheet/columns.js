import {listReadings} from '../matching/readings.js';
import {createPhrase} from '../matching/tokens.js';
import {matchHeaders} from './headers.js';
import {findAnswer, findValue, isVariant, SIZE_PATTERN} from './vocabulary.js';

const SAMPLE_ROW_COUNT = 40;
const MAX_SAMPLE_LENGTH = 80;
const MIN_RECOGNIZED_SHARE = 0.5;

const isText = cell => /\p{L}/u.test(cell) && !/^https?:/.test(cell);

/**
 * Fields that are found by their cells, in a column that has no header or an
 * ambiguous one: "Type" can be a concentration, a format or a scent family.
 */
function createRecognizers(library) {
  return {
    house: {
      header: /^(?:perfumer|creator|by|shop|name)$/i,
      isMatch: cell => library.findHouse(createPhrase(cell)),
    },
    concentration: {
      header: /type?|conc|form|version|edition|variant|category|ed[pt]/i,
      // A column of "Cologne" and "Perfume" states a gender, not a strength.
      isMatch: cell => isVariant(cell) && !/^cologne$/i.test(cell),
    },
    size: {
      header: /amount|quantity|qty|bottle|size/i,
      isMatch: cell => cell.search(SIZE_PATTERN) === 0,
    },
    format: {
      header: /type|format|kind|category|container|bottle|sample|status|own/i,
      isMatch: cell => findValue('format', cell),
    },
    status: {
      header: /status|state|list|collection|shelf|category|own|have/i,
      isMatch: cell => findValue('status', cell),
    },
    isOwned: {
      header: /^(?:still )?(?:own|owned|have)(?: it)?\??$/i,
      isMatch: findAnswer,
      needsHeader: true,
    },
    gender: {
      header: /gender|sex|^for$|audience|department|category|type/i,
      isMatch: cell => findValue('gender', cell),
    },
    fill: {header: /condition/i, isMatch: cell => /^[\d.,]+\s*%$/.test(cell)},
    price: {
      header: /bought for/i,
      isMatch: cell =>
        /^\D{0,3}[\d.,\s]+\D{0,3}$/.test(cell) && /\p{Sc}/u.test(cell),
    },
  };
}

function sampleColumns({headers, rows}) {
  const step = Math.ceil(rows.length / SAMPLE_ROW_COUNT);
  const sampleRows = rows.filter((row, index) => index % step === 0);
  const columnCount = Math.max(
    headers.length,
    ...sampleRows.map(({cells}) => cells.length),
  );
  return Array.from({length: columnCount}, (value, index) =>
    sampleRows
      .map(({cells}) => cells[index]?.slice(0, MAX_SAMPLE_LENGTH))
      .filter(Boolean),
  );
}

function isKnownName(cell, library) {
  return listReadings(cell).some(
    ({phrase}) =>
      library.findHousesWithProduct(phrase).length > 0 ||
      library.splitHouses(phrase).some(({rest}) => rest),
  );
}

/** The first of `indexes` with the highest score. */
function findBestColumn(indexes, computeScore) {
  const scores = indexes.map(computeScore);
  return indexes[scores.indexOf(Math.max(...scores))];
}

/** Returns `{[field]: columnIndex}` for the fields that `table` has. */
export function detectColumns(table, library) {
  const samples = sampleColumns(table);
  const computeShare = (index, isMatch) =>
    samples[index].filter(isMatch).length / (samples[index].length || 1);
  // Names rarely repeat. A "Scent" column of "Floral" and "Woody" does.
  const scoreNameColumn = index => {
    const cells = [...new Set(samples[index])];
    const knownCount = cells.filter(cell => isKnownName(cell, library)).length;
    return (knownCount * cells.length) / (samples[index].length || 1);
  };

  const isList = samples.length === 1 && table.headers.length === 0;
  if (isList) {
    return {name: 0};
  }
  const {name: nameIndexes, ...otherMatches} = matchHeaders(table.headers);
  const columns = {};
  const listUnusedColumns = () =>
    [...samples.keys()].filter(
      index => !Object.values(columns).includes(index),
    );

  if (nameIndexes) {
    columns.name = findBestColumn(nameIndexes, scoreNameColumn);
  }
  for (const [field, [index]] of Object.entries(otherMatches)) {
    if (index !== columns.name) {
      columns[field] = index;
    }
  }
  for (const [field, recognizer] of Object.entries(
    createRecognizers(library),
  )) {
    const indexes = listUnusedColumns().filter(index => {
      const header = table.headers[index];
      return header ? recognizer.header.test(header) : !recognizer.needsHeader;
    });
    const index = findBestColumn(indexes, candidate =>
      computeShare(candidate, recognizer.isMatch),
    );
    if (
      indexes.length > 0 &&
      computeShare(index, recognizer.isMatch) >= MIN_RECOGNIZED_SHARE
    ) {
      columns[field] ??= index;
    }
  }
  columns.name ??= findBestColumn(
    listUnusedColumns().filter(
      index => computeShare(index, isText) >= MIN_RECOGNIZED_SHARE,
    ),
    scoreNameColumn,
  );
  return columns;
}
