import {sql} from '../../core/database.js';
import {buildAvatarUrl} from '../media/urls.js';

/** SQL condition on a row of `users`. */
export const IS_PRO = sql`coalesce(pro_expires_at > now(), false)`;

export async function findOrCreateUserId(db, email) {
  const {id} = await db.queryRow(sql`
    insert into users (email) values (${email})
    on conflict (email) do update set email = excluded.email
    returning id
  `);
  return id;
}

/** The user as they see themselves, private fields included. */
export async function fetchAccount({db, settings}, userId) {
  const row = await db.queryRow(sql`
    select id, email, handle, display_name as "displayName", bio,
      avatar_id as "avatarId", is_official as "isOfficial",
      is_moderator as "isModerator", follower_count as "followerCount",
      following_count as "followingCount", scans_used as "scansUsed",
      notif_prefs as "notifPrefs", created_at as "createdAt",
      ${IS_PRO} as "isPro", pro_plan as "proPlan",
      pro_expires_at as "proExpiresAt", pro_in_trial as "proInTrial"
    from users where id = ${userId}
  `);
  return {
    ...row,
    avatarUrl: buildAvatarUrl(settings, row.avatarId),
    pro: {
      active: row.isPro,
      plan: row.proPlan,
      expiresAt: row.proExpiresAt,
      inTrial: row.isPro && row.proInTrial,
    },
  };
}
