import {Id, Nullable, Timestamp, Type, Uuid} from '../../core/schemas.js';

const NotificationPreferences = Type.Object(
  {replies: Type.Boolean(), follows: Type.Boolean(), likes: Type.Boolean()},
  {additionalProperties: false},
);

export const Account = Type.Object({
  id: Id,
  email: Nullable(Type.String()),
  handle: Nullable(Type.String()),
  displayName: Nullable(Type.String()),
  avatarUrl: Nullable(Type.String()),
  bio: Type.String(),
  isOfficial: Type.Boolean(),
  isModerator: Type.Boolean(),
  followerCount: Type.Integer(),
  followingCount: Type.Integer(),
  pro: Type.Object({
    active: Type.Boolean(),
    plan: Nullable(Type.String()),
    expiresAt: Nullable(Timestamp),
    inTrial: Type.Boolean(),
  }),
  scansUsed: Type.Integer(),
  notifPrefs: NotificationPreferences,
  createdAt: Timestamp,
});

export const Session = Type.Object({token: Type.String(), user: Account});

export const ProfileChanges = Type.Partial(
  Type.Object({
    handle: Type.String(),
    displayName: Type.String(),
    bio: Type.String(),
    avatarId: Nullable(Uuid),
    acceptsPolicy: Type.Boolean(),
    notifPrefs: Type.Partial(NotificationPreferences),
  }),
);
