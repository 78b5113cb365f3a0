import {Nullable, Type} from '../../core/schemas.js';

export const FragranceId = Type.String({pattern: '^[a-z0-9-]{1,160}$'});
export const FragranceParams = Type.Object({id: FragranceId});

/** Enough to name a fragrance and draw its bottle. */
export const FragranceSummary = Type.Object({
  id: FragranceId,
  name: Type.String(),
  house: Type.String(),
  concentration: Nullable(Type.String()),
  kind: Type.String(),
  dims: Type.Array(Type.Number()),
});

export const Fragrance = Type.Object({
  ...FragranceSummary.properties,
  tier: Type.String(),
  year: Nullable(Type.Integer()),
  retailPricePerMl: Type.Number(),
  accords: Type.Array(Type.String()),
  notes: Type.Array(Type.String()),
  labelKeywords: Type.Array(Type.String()),
});
