create extension if not exists pg_trgm;

create table users (
  id bigint generated always as identity primary key,
  email text unique,
  -- Null until Profile setup is complete.
  handle text unique,
  folded_handle text,
  display_name text,
  search_text text,
  bio text not null default '',
  avatar_id uuid,
  is_official boolean not null default false,
  is_moderator boolean not null default false,
  status text not null default 'active'
    check (status in ('active', 'suspended', 'deleted')),
  follower_count integer not null default 0,
  following_count integer not null default 0,
  pro_plan text check (pro_plan in ('monthly', 'yearly')),
  pro_expires_at timestamptz,
  pro_in_trial boolean not null default false,
  scans_used integer not null default 0,
  notif_prefs jsonb not null
    default '{"replies": true, "follows": true, "likes": true}',
  policy_accepted_at timestamptz,
  created_at timestamptz(3) not null default now()
);
create index users_inactive on users (id) where status <> 'active';
create index users_official on users (folded_handle) where is_official;
create index users_by_followers on users (follower_count desc, id);
create index users_by_avatar on users (avatar_id) where avatar_id is not null;
create index users_search on users using gin (search_text gin_trgm_ops);

create table sessions (
  token_hash bytea primary key,
  user_id bigint not null references users on delete cascade,
  push_token text unique,
  created_at timestamptz not null default now()
);
create index sessions_by_user on sessions (user_id);

create table sign_in_codes (
  id bigint generated always as identity primary key,
  email text not null,
  salt bytea not null,
  code_hash bytea not null,
  attempt_count integer not null default 0,
  expires_at timestamptz not null
);
create index sign_in_codes_by_email on sign_in_codes (email, id);

create table rate_limits (
  key_hash bytea primary key,
  hits timestamptz[] not null,
  expires_at timestamptz not null
);

create table follows (
  follower_id bigint not null references users on delete cascade,
  followee_id bigint not null references users on delete cascade,
  created_at timestamptz(3) not null default now(),
  primary key (follower_id, followee_id),
  check (follower_id <> followee_id)
);
create index follows_by_follower on follows (follower_id, created_at, followee_id);
create index follows_by_followee on follows (followee_id, created_at, follower_id);

-- Counters are kept by triggers, so cascading deletes correct them too.
create function update_follow_counts() returns trigger language plpgsql as $$
declare
  follow follows := coalesce(new, old);
  delta integer := case tg_op when 'INSERT' then 1 else -1 end;
begin
  update users set following_count = following_count + delta
  where id = follow.follower_id;
  update users set follower_count = follower_count + delta
  where id = follow.followee_id;
  return null;
end $$;
create trigger update_follow_counts after insert or delete on follows
  for each row execute function update_follow_counts();

create table blocks (
  blocker_id bigint not null references users on delete cascade,
  blocked_id bigint not null references users on delete cascade,
  created_at timestamptz(3) not null default now(),
  primary key (blocker_id, blocked_id),
  check (blocker_id <> blocked_id)
);
create index blocks_by_blocked on blocks (blocked_id, blocker_id);
