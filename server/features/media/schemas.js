import {Enum, Nullable, Type, Uuid} from '../../core/schemas.js';

export const Media = Type.Object({
  id: Uuid,
  kind: Enum(['photo', 'video']),
  url: Type.String(),
  feedUrl: Nullable(Type.String()),
  width: Type.Integer(),
  height: Type.Integer(),
  durationS: Nullable(Type.Integer()),
  altText: Type.String(),
});
