import {
  COLLECTIONS,
  MAX_WRITES_PER_REQUEST,
  RECORD_ID_PATTERN,
} from '@spritzfolk/rules/vaultWrites';

import {Enum, Nullable, Timestamp, Type} from '../../core/schemas.js';
import {Fragrance} from '../library/schemas.js';

const RecordId = Type.String({pattern: RECORD_ID_PATTERN.source});
const CommitId = RecordId;
const FieldTimestamps = Type.Object({}, {additionalProperties: Type.Integer()});

// `validateWrite` checks `fields`, so that a bad value fails only its own write.
const Write = Type.Object({
  id: RecordId,
  collection: Enum(COLLECTIONS),
  recordId: RecordId,
  fields: Type.Object({}, {additionalProperties: true, maxProperties: 30}),
  updatedAt: Type.Integer({minimum: 0}),
});

export const WriteBatch = Type.Object({
  writes: Type.Array(Write, {maxItems: MAX_WRITES_PER_REQUEST}),
  commitId: Type.Optional(Nullable(CommitId)),
});

export const ChangeQuery = Type.Object({
  sinceRevision: Type.Optional(Type.String({pattern: '^\\d{1,9}$'})),
  commitId: Type.Optional(CommitId),
});

const Bottle = Type.Object({
  id: RecordId,
  fragranceId: Type.String(),
  format: Type.String(),
  status: Type.String(),
  sizeMl: Type.Number(),
  fillPct: Type.Integer(),
  purchasePrice: Nullable(Type.Number()),
  currency: Type.String(),
  isFavorite: Type.Boolean(),
  notes: Type.String(),
  isDeleted: Type.Boolean(),
  createdAt: Timestamp,
  updatedAt: Timestamp,
  fieldTimestamps: FieldTimestamps,
  revision: Type.Integer(),
});

const Wear = Type.Object({
  id: RecordId,
  bottleId: RecordId,
  date: Type.String(),
  note: Type.String(),
  isDeleted: Type.Boolean(),
  fieldTimestamps: FieldTimestamps,
  revision: Type.Integer(),
});

const PrivateFragrance = Type.Object({
  id: RecordId,
  name: Type.String(),
  house: Type.String(),
  concentration: Nullable(Type.String()),
  kind: Type.String(),
  retailPricePerMl: Nullable(Type.Number()),
  accords: Type.Array(Type.String()),
  isSuggested: Type.Boolean(),
  mergedIntoId: Nullable(Type.String()),
  fieldTimestamps: FieldTimestamps,
  revision: Type.Integer(),
});

const Records = Type.Object({
  bottles: Type.Array(Bottle),
  wears: Type.Array(Wear),
  privateFragrances: Type.Array(PrivateFragrance),
  fragrances: Type.Array(Fragrance),
  commitId: Nullable(CommitId),
  serverTime: Type.Integer(),
});

export const WriteResult = Type.Object({
  ...Records.properties,
  rejections: Type.Array(
    Type.Object({
      writeId: RecordId,
      code: Type.String(),
      message: Type.String(),
    }),
  ),
});

export const ChangePage = Type.Object({
  ...Records.properties,
  revision: Type.Integer(),
  hasMore: Type.Boolean(),
  libraryVersion: Type.Integer(),
});

export const ValueSnapshot = Type.Object({
  date: Type.String(),
  totalValue: Type.Number(),
});
