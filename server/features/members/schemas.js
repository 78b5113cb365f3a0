import {Id, Nullable, Type} from '../../core/schemas.js';

/** All that anyone but the user themselves may see. */
export const Member = Type.Object({
  id: Id,
  handle: Type.String(),
  displayName: Type.String(),
  avatarUrl: Nullable(Type.String()),
  bio: Type.String(),
  isOfficial: Type.Boolean(),
  followerCount: Type.Integer(),
  followingCount: Type.Integer(),
  isFollowing: Type.Boolean(),
});
