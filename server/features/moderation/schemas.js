import {REPORT_REASONS} from '@spritzfolk/rules/reports';

import {Enum, Id, Nullable, Timestamp, Type} from '../../core/schemas.js';
import {FragranceId} from '../library/schemas.js';
import {Member} from '../members/schemas.js';
import {Post} from '../posts/schemas.js';

const Reason = Enum(Object.keys(REPORT_REASONS));

export const NewReport = Type.Object({
  postId: Type.Optional(Id),
  userId: Type.Optional(Id),
  reason: Reason,
});

export const Violation = Type.Object({reason: Reason});

/** What a moderator sees of a member. It has no e-mail address. */
export const ModeratedMember = Type.Object({
  ...Member.properties,
  isModerator: Type.Boolean(),
  isSuspended: Type.Boolean(),
  createdAt: Timestamp,
});

/** The open reports on one target. `id` and `createdAt` are the first report's. */
export const ReportGroup = Type.Object({
  id: Id,
  member: ModeratedMember,
  post: Nullable(Post),
  reasons: Type.Array(Type.Object({reason: Reason, count: Type.Integer()})),
  createdAt: Timestamp,
});

export const LogEntry = Type.Object({
  id: Id,
  action: Type.String(),
  moderatorHandle: Nullable(Type.String()),
  userId: Nullable(Id),
  userHandle: Nullable(Type.String()),
  postId: Nullable(Id),
  fragranceId: Nullable(FragranceId),
  detail: Nullable(Type.String()),
  createdAt: Timestamp,
});
