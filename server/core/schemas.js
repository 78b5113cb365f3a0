import {Type} from '@sinclair/typebox';

export {Type};

/** A bigint primary key, as a string. 18 digits cannot overflow. */
export const Id = Type.String({pattern: '^[1-9]\\d{0,17}$'});
export const Uuid = Type.String({format: 'uuid', maxLength: 36});
export const Timestamp = Type.String({format: 'date-time'});
export const NoContent = Type.Null();
export const IdParams = Type.Object({id: Id});

// `nullable` and `enum` serialize much faster than TypeBox's `anyOf` unions.
export const Nullable = schema => ({...schema, nullable: true});
export const Enum = values => Type.String({enum: values});

export const Page = itemSchema =>
  Type.Object({
    items: Type.Array(itemSchema),
    nextCursor: Nullable(Type.String()),
  });
