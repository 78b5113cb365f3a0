import {
  FORMAT_LABELS,
  STATUS_LABELS,
  validateFill,
  validateNotes,
  validatePrice,
  validateSize,
} from './bottles.js';
import {CONCENTRATIONS, KINDS} from './fragrances.js';
import {CURRENCY_NAMES} from './money.js';
import {
  validateFragranceName,
  validateHouseName,
  validatePrivateAccords,
  validateRetailPrice,
} from './privateFragrances.js';
import {validateWearDate, validateWearNote} from './wears.js';

/**
 * One change to one record. docs/vault.md describes the protocol.
 *
 * @typedef {object} Write
 * @property {string} id A UUID, by which the server recognises a replay.
 * @property {'bottles' | 'wears' | 'privateFragrances'} collection
 * @property {string} recordId
 * @property {object} fields Every field of a new record, else the changed ones.
 * @property {number} updatedAt Milliseconds since the epoch.
 */

export const MAX_WRITES_PER_REQUEST = 200;
export const RECORD_ID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;

const INVALID_VALUE_MESSAGE = 'This change has a value that can’t be saved.';

function createValidator(isValid) {
  return value => (isValid(value) ? null : INVALID_VALUE_MESSAGE);
}

function createEnumValidator(values) {
  return createValidator(value => values.includes(value));
}

function createPatternValidator(pattern) {
  return createValidator(
    value => typeof value === 'string' && pattern.test(value),
  );
}

function isIsoTimestamp(value) {
  return (
    typeof value === 'string' &&
    /^[12]/.test(value) &&
    new Date(value).toJSON() === value
  );
}

const validateBoolean = createEnumValidator([true, false]);

const FIELD_VALIDATORS = {
  bottles: {
    fragranceId: createPatternValidator(/^[a-z\d-]{1,160}$/),
    format: createEnumValidator(Object.keys(FORMAT_LABELS)),
    status: createEnumValidator(Object.keys(STATUS_LABELS)),
    sizeMl: validateSize,
    fillPct: validateFill,
    purchasePrice: validatePrice,
    currency: createValidator(code => CURRENCY_NAMES.has(code)),
    isFavorite: validateBoolean,
    notes: validateNotes,
    createdAt: createValidator(isIsoTimestamp),
    isDeleted: validateBoolean,
  },
  wears: {
    bottleId: createPatternValidator(RECORD_ID_PATTERN),
    date: validateWearDate,
    note: validateWearNote,
    isDeleted: validateBoolean,
  },
  privateFragrances: {
    name: validateFragranceName,
    house: validateHouseName,
    concentration: createEnumValidator([null, ...CONCENTRATIONS]),
    kind: createEnumValidator(KINDS),
    retailPricePerMl: validateRetailPrice,
    accords: validatePrivateAccords,
    isSuggested: validateBoolean,
  },
};

export const COLLECTIONS = Object.keys(FIELD_VALIDATORS);

export function listFieldNames(collection) {
  return Object.keys(FIELD_VALIDATORS[collection]);
}

export function validateWrite({collection, fields}) {
  const fieldNames = listFieldNames(collection);
  const errorMessages = Object.entries(fields).map(([name, value]) =>
    fieldNames.includes(name)
      ? FIELD_VALIDATORS[collection][name](value)
      : INVALID_VALUE_MESSAGE,
  );
  return errorMessages.find(Boolean) ?? null;
}

/** A write that does not delete its record restores it. */
export function getWrittenFields({collection, fields}) {
  return 'isDeleted' in FIELD_VALIDATORS[collection]
    ? {isDeleted: false, ...fields}
    : fields;
}

export function canCreateRecord(write) {
  const fields = getWrittenFields(write);
  return listFieldNames(write.collection).every(name => name in fields);
}
