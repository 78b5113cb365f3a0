import {Nullable, Type} from '../../core/schemas.js';
import {Fragrance} from '../library/schemas.js';

const PrivateFields = Type.Object(
  {
    house: Type.String(),
    name: Type.String(),
    concentration: Nullable(Type.String()),
    kind: Type.String(),
    accords: Type.Optional(Type.Array(Type.String())),
    retailPricePerMl: Type.Optional(Nullable(Type.Number())),
  },
  {description: 'The row as a private fragrance. Null without a usable name.'},
);

export const PreviewRow = Type.Object({
  rowNumber: Type.Integer(),
  house: Type.String(),
  name: Type.String(),
  fragrance: Nullable(Fragrance),
  candidates: Type.Array(Fragrance),
  privateFields: Nullable(PrivateFields),
  format: Type.String(),
  status: Type.String(),
  sizeMl: Nullable(Type.Number()),
  fillPct: Nullable(Type.Integer()),
  purchasePrice: Nullable(Type.Number()),
  currency: Type.String(),
  isCurrencyAssumed: Type.Boolean(),
  isFavorite: Type.Boolean(),
  notes: Type.String(),
  createdAt: Nullable(Type.String()),
  hasUnreadableCell: Type.Boolean(),
  problem: Nullable(Type.String()),
});

export const Preview = Type.Object({
  rows: Type.Array(PreviewRow),
  skippedRowNumbers: Type.Array(Type.Integer(), {
    description: 'Titles, totals and other rows that name no fragrance.',
  }),
  ignoredColumns: Type.Array(Type.String()),
});
