import {CONCENTRATIONS, KINDS} from '@spritzfolk/rules/fragrances';
import {
  validatePrivateAccords,
  validateRetailPrice,
} from '@spritzfolk/rules/privateFragrances';
import {PRIVATE_FRAGRANCE_MARKER} from '@spritzfolk/rules/sheets';

import {parseDecimal} from './sheet/units.js';

/** An exported timestamp, or null when a spreadsheet app has reformatted it. */
export function readCreatedAt({createdAt}) {
  return new Date(createdAt).toJSON() === createdAt &&
    /^2\d{3}-/.test(createdAt)
    ? createdAt
    : null;
}

function readPrivateFields(record) {
  const {house, name, concentration, kind} = record;
  const accords = record.accords.split(/, */).filter(Boolean);
  const price = record.retailPricePerMl
    ? parseDecimal(record.retailPricePerMl)
    : null;
  return {
    house,
    name,
    concentration: CONCENTRATIONS.includes(concentration)
      ? concentration
      : null,
    kind: KINDS.includes(kind) ? kind : 'fragrance',
    accords: validatePrivateAccords(accords) ? [] : accords,
    retailPricePerMl: validateRetailPrice(price) ? null : price,
  };
}

/** Identifies a row of a Spritzfolk export by its id. Null for any other row. */
export function identifyExportedRecord(record, catalog) {
  const fragrance = catalog.findFragrance(record.fragranceId);
  if (!fragrance && record.fragranceId !== PRIVATE_FRAGRANCE_MARKER) {
    return null;
  }
  return {
    fragrance,
    candidates: [],
    problem: null,
    privateFields: readPrivateFields(record),
  };
}
