import {ACCORDS} from '@spritzfolk/rules/accords';
import {CONCENTRATIONS, KINDS, TIERS} from '@spritzfolk/rules/fragrances';
import {
  MAX_ORIGINALS,
  POPULARITY_LABELS,
} from '@spritzfolk/rules/libraryEntries';
import {RECORD_ID_PATTERN} from '@spritzfolk/rules/vaultWrites';

import {Enum, Nullable, Timestamp, Type, Uuid} from '../../core/schemas.js';
import {Fragrance, FragranceId, FragranceSummary} from '../library/schemas.js';

export const LibraryEntryInput = Type.Object(
  {
    name: Type.String(),
    house: Type.String(),
    kind: Enum(KINDS),
    concentration: Nullable(Enum([...CONCENTRATIONS, null])),
    tier: Enum(TIERS),
    year: Nullable(Type.Integer()),
    retailPricePerMl: Type.Number(),
    popularity: Type.Integer({enum: [...POPULARITY_LABELS.keys()]}),
    accords: Type.Array(Enum(ACCORDS), {uniqueItems: true}),
    notes: Type.Array(Type.String()),
    labelKeywords: Type.Array(Type.String()),
    alternativeTo: Type.Array(FragranceId, {maxItems: MAX_ORIGINALS}),
  },
  {additionalProperties: false},
);

/** `originals` are the fragrances that this one is a known alternative to. */
export const LibraryEntry = Type.Object({
  ...Fragrance.properties,
  popularity: Type.Integer(),
  originals: Type.Array(FragranceSummary),
  isRetired: Type.Boolean(),
});

export const EntryReference = Type.Object({fragranceId: FragranceId});

export const SuggestionParams = Type.Object({
  id: Type.String({pattern: RECORD_ID_PATTERN.source}),
});

/** It does not name the member, whose Vault is private. */
export const Suggestion = Type.Object({
  id: Uuid,
  name: Type.String(),
  house: Type.String(),
  kind: Type.String(),
  concentration: Nullable(Type.String()),
  retailPricePerMl: Nullable(Type.Number()),
  accords: Type.Array(Type.String()),
  createdAt: Timestamp,
});
