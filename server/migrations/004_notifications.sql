-- One row is one list entry. A like group has several actors.
create table notifications (
  id bigint generated always as identity primary key,
  recipient_id bigint not null references users on delete cascade,
  type text not null check (type in ('reply', 'follow', 'like')),
  -- The reply, or the liked post.
  post_id bigint references posts on delete cascade,
  created_at timestamptz(3) not null default now(),
  updated_at timestamptz(3) not null default now(),
  -- Actors who arrived at or before this time have been read.
  read_through timestamptz(3) not null default '-infinity'
);
create index notifications_by_recipient on notifications (recipient_id, created_at, id);
create index notifications_by_post on notifications (post_id, created_at);
create index notifications_unread on notifications (recipient_id)
  where read_through < updated_at;

create table notification_actors (
  notification_id bigint not null references notifications on delete cascade,
  actor_id bigint not null references users on delete cascade,
  -- "<type>:<post or recipient id>", so that a repeated toggle notifies once.
  event_key text collate "C" not null,
  created_at timestamptz(3) not null default now(),
  primary key (actor_id, event_key)
);
create index notification_actors_by_time
  on notification_actors (notification_id, created_at, actor_id);
