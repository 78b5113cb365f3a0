-- The latest verified state of each store subscription. A row outlives its
-- owner, so that a refunded receipt stays refused.
create table subscriptions (
  store text not null check (store in ('appStore', 'googlePlay')),
  -- "<environment>:<original transaction id>", or a Play purchase token.
  id text not null,
  user_id bigint references users on delete set null,
  -- Google Play issues a new token when the plan changes.
  replaces_id text,
  plan text not null check (plan in ('monthly', 'yearly')),
  is_trial boolean not null,
  purchased_at timestamptz not null,
  expires_at timestamptz not null,
  revoked_at timestamptz,
  -- When the store reported the columns above.
  reported_at timestamptz not null,
  -- Null until reported: an App Store receipt says nothing of renewal.
  will_renew boolean,
  grace_expires_at timestamptz,
  renewal_reported_at timestamptz not null default '-infinity',
  primary key (store, id)
);
create index subscriptions_by_user on subscriptions (user_id);
create index subscriptions_by_replaced on subscriptions (store, replaces_id)
  where replaces_id is not null;

-- Access lasts through any grace period, unless a refund or a replacement ends it.
create view entitlements as
select s.*, least(
  greatest(s.expires_at, s.grace_expires_at),
  s.revoked_at,
  (select min(purchased_at) from subscriptions where store = s.store and replaces_id = s.id)
) as ends_at
from subscriptions s;

create table apple_identities (
  subject text primary key,
  user_id bigint not null references users on delete cascade,
  -- Kept only to be revoked when the account is deleted.
  refresh_token text not null
);
create index apple_identities_by_user on apple_identities (user_id);
